import { on, publish } from '../apps/server/test/carpool';
import { refusal } from '../apps/server/test/clients';
import { uploadDocument, VEHICLE } from '../apps/server/test/drivers';
import { createStation } from '../apps/server/test/places';
import { chooseDepartureTime, choosePlace, chooseTomorrow, tomorrowAt } from './support/carpool';
import { confirm, DESK, openOffice, openSection } from './support/office';
import { openSignedIn } from './support/phone';
import { COTONOU, expect, test } from './support/test';
import { inVehicle } from './support/vehicle';

test('what an administrator does in the back office reaches an open phone', async ({
  server,
  device,
}) => {
  const admin = await server.admin();
  const office = await openOffice(await device(DESK), admin);
  const phone = await device({ serviceWorkers: 'block' });
  const car = await inVehicle(phone);
  const tap = (name: string) => phone.getByRole('button', { name, exact: true }).click();
  const station = await createStation(admin);
  const linkedPhone = '+22890112233';

  const user =
    await test.step('a number is linked before its first sign-in, and sees the Station area', async () => {
      await openSection(office, 'Managers');
      await office.getByText('Linked', { exact: true }).click();
      await office.getByRole('combobox', { name: 'Station' }).fill('station');
      await office.getByRole('option', { name: /Station A/ }).click();
      await office.getByLabel('Country').selectOption('TG');
      await office.getByLabel('Manager’s number').fill('90 11 22 33');
      await office.getByRole('button', { name: 'Link', exact: true }).click();
      await expect(office.getByRole('row', { name: /\+228 90 11 22 33.*Station A/ })).toBeVisible();

      const signedIn = await server.user({ phone: linkedPhone });
      await openSignedIn(phone, signedIn);
      const tile = phone.getByRole('button', { name: 'Station area' });
      await expect(tile).toBeVisible();
      await confirm(office, 'Unlink');
      await expect(tile).toBeHidden();

      await signedIn.api.claimPlace({ ...on(station), body: { note: 'Je suis sur place.' } });
      await office.getByText('Requests', { exact: true }).click();
      await expect(office.getByText('Je suis sur place.')).toBeVisible();
      await confirm(office, 'Approve');
      await expect(tile).toBeVisible();
      return signedIn;
    });

  await test.step('a zone drawn with the mouse, then edited, changes the bubble’s limit', async () => {
    await car.start();
    await car.driveAt(COTONOU, 20, 20);
    await car.expectBubble(/Limit 50 km\/h, default/);
    const expectLimit = (words: RegExp) =>
      expect(async () => {
        await car.driveAt(COTONOU, 20);
        await expect(car.bubble.getByRole('img').first()).toHaveAccessibleName(words, {
          timeout: 500,
        });
      }).toPass({ timeout: 30_000 });

    await openSection(office, 'Speed zones');
    await office.getByRole('combobox', { name: 'Go to a town…' }).fill('cotonou');
    await office.getByRole('option', { name: 'Cotonou', exact: true }).click();
    await office.getByRole('button', { name: 'Draw an area' }).click();
    const map = (await office.getByRole('region', { name: 'Map', exact: true }).boundingBox())!;
    const at = (x: number, y: number) => [map.x + x * map.width, map.y + y * map.height] as const;
    for (const corner of [at(0.1, 0.2), at(0.9, 0.2), at(0.9, 0.8), at(0.1, 0.8), at(0.1, 0.2)]) {
      await office.mouse.click(...corner);
    }
    const points = office.getByLabel('Points');
    await expect(points).toHaveValue(/^(6\.\d+, 2\.\d+\n?){4}$/);
    const drawn = await points.inputValue();
    await office.mouse.move(...at(0.9, 0.2));
    await office.mouse.down();
    await office.mouse.move(...at(0.8, 0.3), { steps: 6 });
    await office.mouse.up();
    await expect(points).not.toHaveValue(drawn);
    await office.getByLabel('Limit in km/h').fill('30');
    await office.getByRole('button', { name: 'Save' }).click();
    await expectLimit(/Limit 30 km\/h$/);

    await office.getByRole('button', { name: /Area Drawn here/ }).click();
    await office.getByLabel('Limit in km/h').fill('40');
    await office.getByRole('button', { name: 'Save' }).click();
    await expectLimit(/Limit 40 km\/h$/);
    await car.stop();
  });

  await test.step('a message is read and handled, and stays text', async () => {
    await tap('About');
    await phone.getByRole('textbox', { name: 'Subject' }).fill('Station à Sèmè');
    await phone
      .getByRole('textbox', { name: 'Message', exact: true })
      .fill('<b>Fermée</b> depuis lundi');
    await tap('Send');
    await expect(phone.getByText('Message sent. Thank you!')).toBeVisible();

    await openSection(office, 'Messages');
    await office.getByRole('button', { name: /Station à Sèmè.*Unread/ }).click();
    await expect(office.getByText('<b>Fermée</b> depuis lundi')).toBeVisible();
    await expect(office.getByText('Unread')).toBeHidden();
    await expect(office.getByRole('link', { name: /WhatsApp/ })).toHaveAttribute(
      'href',
      'https://wa.me/22890112233',
    );
    await office.getByRole('button', { name: 'Mark as handled' }).click();
    await expect(office.getByText('No message is waiting.')).toBeVisible();
  });

  const trip = await test.step('an approved licence lets a driver publish', async () => {
    const vehicle = await user.api.createVehicle({ body: VEHICLE });
    const driver = { ...user, vehicle, licence: await uploadDocument(user) };
    await phone.goto('/app/i-drive?tab=documents');
    await openSection(office, 'Documents');
    await expect(office.getByRole('img', { name: 'Driving licence' })).toHaveJSProperty(
      'naturalWidth',
      64,
    );
    await confirm(office, 'Reject', 'La photo est floue');
    await expect(phone.getByText('Reason: La photo est floue')).toBeVisible();
    expect(await refusal(publish(driver, { departAt: tomorrowAt('07:00') }))).toBe(
      'licence_required',
    );

    await uploadDocument(user);
    await uploadDocument(user, 'id_card');
    await office.reload();
    await office.getByRole('button', { name: 'Approve' }).dblclick({ delay: 150 });
    await expect(office.getByRole('img', { name: 'ID card' })).toBeVisible();
    await phone.getByRole('tab', { name: 'Trips' }).click();
    await expect(phone.getByText('Before you publish')).toBeHidden();
    await tap('Publish trip');
    await choosePlace(phone, 'From', 'Cotonou');
    await choosePlace(phone, 'To', 'Parakou');
    await chooseTomorrow(phone);
    await chooseDepartureTime(phone, '07:00');
    await tap('Publish trip');
    await expect(phone.getByText('Trip published')).toBeVisible();
    expect((await admin.api.countWaiting()).documents).toBe(1);
    return (await user.api.listMyTrips()).items[0]!;
  });

  await test.step('a report leads to a suspension, which signs the phone out and cancels the trip', async () => {
    const passenger = await server.user();
    await passenger.api.createReport({ body: { tripId: trip.id, reason: 'fraud' } });
    await openSection(office, 'Reports');
    await confirm(office, 'Suspend', 'Faux trajets');
    await expect(phone.getByRole('button', { name: 'Sign in' }).first()).toBeVisible();
    expect((await admin.api.getOverview()).upcomingTrips).toBe(0);
    await confirm(office, 'Close the report');

    await openSection(office, 'Users');
    await office.getByRole('searchbox').fill('90 11 22 33');
    await expect(office.getByRole('row')).toHaveText([/Person/, /Suspended/]);
    await office.getByRole('link', { name: 'Compte test' }).click();
    await confirm(office, 'Restore');
    await office.getByRole('button', { name: /Driving licence.*Approved/ }).click();
    await confirm(office, 'Revoke', 'Permis retiré');
    expect((await admin.api.getUser(on(user))).roles).toEqual(['passenger', 'manager']);

    await openSection(office, 'Audit log');
    await expect(office.getByRole('row')).toContainText([
      /Reviewed a document.*Compte test.*Decision: revoked.*Permis retiré/,
      'Restored an account',
      'Closed a report',
      /Suspended an account.*Reason: Faux trajets/,
      /Handled a message.*Station à Sèmè/,
      /Drew a speed zone.*Limit: 30/,
      /Linked a manager.*Station A/,
    ]);
  });
});
