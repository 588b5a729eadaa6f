import { readFile } from 'node:fs/promises';
import { on } from '../apps/server/test/carpool';
import { photo } from '../apps/server/test/drivers';
import { createStation } from '../apps/server/test/places';
import { confirm, DESK, openOffice, openSection } from './support/office';
import { expect, expectAccessible, test } from './support/test';

test('places are added, edited, merged, closed, imported and exported, and zones imported and deleted', async ({
  server,
  device,
}) => {
  const admin = await server.admin();
  const page = await openOffice(await device(DESK), admin, 'places/new');
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const names = async () => (await admin.api.adminPlaces()).items.map(({ name }) => name);

  const place =
    await test.step('a refusal keeps what was typed, and hours are read as people write them', async () => {
      await field('Name').fill('Station Étoile');
      await press('Add this place');
      await expect(field('Position')).toBeFocused();
      await field('Position').fill('6,11; 1,18');
      await page.getByText('By day').click();
      await field('Monday').fill('6h à 22h30');
      await press('Copy Monday to every day');
      await field('Sunday').clear();
      await press('Add this place');
      await expect(page.getByText('This position is outside Benin and Togo')).toBeVisible();
      await field('Position').fill('6.3654, 2.4183');
      await press('Add this place');
      await expect(page.getByRole('heading', { name: 'Station Étoile' })).toBeVisible();

      const [saved] = (await admin.api.adminPlaces()).items;
      expect(saved).toMatchObject({
        lat: 6.3654,
        lng: 2.4183,
        hours: { sat: [['06:00', '22:30']], sun: [] },
        services: [{ type: 'petrol' }, { type: 'diesel' }],
      });
      return saved!;
    });

  await test.step('an edit is not lost by leaving, nor does it undo a colleague’s', async () => {
    await page.getByRole('checkbox', { name: 'Gas cylinder' }).check();
    await page.getByRole('navigation').getByRole('link', { name: 'Users' }).click();
    await press('Keep editing');
    await admin.api.updatePlace({ ...on(place), body: { brand: 'Enseigne test' } });
    await page
      .getByRole('region', { name: 'Map', exact: true })
      .click({ position: { x: 150, y: 120 } });
    await expect(field('Position')).not.toHaveValue('6.3654, 2.4183');
    await page.context().setOffline(true);
    await press('Save');
    await expect(page.getByText('No connection, try again')).toBeVisible();
    await page.context().setOffline(false);
    await press('Save');
    await expect(field('Brand')).toHaveValue('Enseigne test');

    await page
      .locator('input[type=file]')
      .setInputFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await photo() });
    await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 64);
    const edited = await server.api.getPlace(on(place));
    expect(edited.services.map(({ type }) => type)).toContain('gas_cylinder');
    expect(edited.lat).toBeGreaterThan(place.lat);
  });

  await test.step('a duplicate is merged, and a place is closed and reopened', async () => {
    const { lat, lng } = await server.api.getPlace(on(place));
    await createStation(admin, { name: 'Station Etoile', lat, lng, services: [{ type: 'air' }] });
    await openSection(page, 'Places');
    await page.getByText('Duplicates', { exact: true }).click();
    const kept = page.getByRole('cell', {
      name: /Station Étoile.*Enseigne test · Mon-Sat 06:00-22:30/,
    });
    await kept.getByRole('button').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Keep this one' }).click();
    await expect(page.getByText('No two places look like the same one.')).toBeVisible();

    await page.getByText('Open', { exact: true }).click();
    await page.getByRole('searchbox').fill('etoile');
    await expect(page).toHaveURL(/q=etoile/);
    await page.getByRole('link', { name: 'Station Étoile' }).click();
    await expect(page.getByRole('checkbox', { name: 'Air' })).toBeChecked();
    await confirm(page, 'Close this place');
    expect(await names()).toEqual([]);
    await press('Reopen');
    await expect(field('Name')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('searchbox')).toHaveValue('etoile');
  });

  await test.step('the table works when the map cannot load', async () => {
    await page.route('**/map/style*', (route) => route.abort());
    await page.reload();
    await expect(page.getByText('The map could not load')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Station Étoile' })).toBeVisible();
  });

  await test.step('a French spreadsheet is previewed, corrected, imported once and exported', async () => {
    const choose = (...rows: string[]) =>
      page.locator('input[type=file]').setInputFiles({
        name: 'lieux.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(['Nom;Catégorie;Latitude;Longitude', ...rows].join('\r\n'), 'latin1'),
      });
    const good = ['Lavage Sèmè;Lavage;6,38;2,62', '=1+1;Garage;6,5;2,6'];
    await openSection(page, 'Import and export');
    await choose(...good, 'Inversé;Gaz;2,4;6,4');
    await expect(page.getByRole('row', { name: /^4 .*seem to be swapped/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Import \d/ })).toBeHidden();
    await choose(...good);
    await expect(page.getByRole('row', { name: /Lavage Sèmè Car wash.*To add/ })).toBeVisible();
    await expectAccessible(page);
    expect(await names()).toHaveLength(1);
    await press('Import 2 changes');
    await expect(page.getByText('The file is imported.')).toBeVisible();
    await choose(...good);
    await expect(page.getByText('This file would change nothing.')).toBeVisible();
    expect(await names()).toHaveLength(3);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      press('Download the CSV'),
    ]);
    const csv = await readFile(await download.path(), 'utf8');
    expect(csv).toContain('Lavage Sèmè');
    expect(csv).toContain("'=1+1");
  });

  await test.step('an imported zone keeps its edit through a failed save and Cancel, then is deleted', async () => {
    const geometry = {
      type: 'LineString',
      coordinates: [
        [2.41, 6.36],
        [2.42, 6.37],
      ],
    };
    const feature = { type: 'Feature', geometry, properties: { name: 'École', limit_kmh: 30 } };
    await page.getByRole('radiogroup', { name: 'Show' }).getByText('Speed zones').click();
    await expect(page.getByRole('button', { name: 'Download the CSV' })).toBeHidden();
    await page.locator('input[type=file]').setInputFiles({
      name: 'zones.geojson',
      mimeType: 'application/geo+json',
      buffer: Buffer.from(JSON.stringify({ type: 'FeatureCollection', features: [feature] })),
    });
    await expect(page.getByRole('row', { name: /École 30 km\/h.*To add/ })).toBeVisible();
    await press('Import 1 change');
    await expect(page.getByText('The file is imported.')).toBeVisible();

    await openSection(page, 'Speed zones');
    await page.getByRole('button', { name: /École/ }).click();
    await field('Limit in km/h').fill('40');
    await page.route('**/admin/zones/*', (route) => route.abort(), { times: 1 });
    await press('Save');
    await expect(page.getByText('The server is not answering.')).toBeVisible();
    await press('Cancel');
    await press('Keep editing');
    await expect(field('Limit in km/h')).toHaveValue('40');
    await confirm(page, 'Delete the zone');
    await expect(page.getByText('No zone in view.')).toBeVisible();
    expect((await admin.api.listZones({ query: {} })).items).toEqual([]);
  });
});
