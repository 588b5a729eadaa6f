import { HOUR_MS } from '@carpool/rules/time';
import sharp from 'sharp';
import { photo } from '../apps/server/test/drivers';
import {
  button,
  chooseDepartureTime,
  choosePlace,
  results,
  searchTomorrow,
  shown,
  tomorrowAt,
} from './support/carpool';
import { openSignedIn } from './support/phone';
import { expect, expectAccessible, test } from './support/test';

test('check 7: publishing needs an approved licence; then from its upload to the rating', async ({
  server,
  device,
}) => {
  const admin = await server.admin();
  const driver = await server.user({ name: 'Conducteur Exemple' });
  const page = await device();
  const passengerPage = await device();
  const field = (name: string) => page.getByRole('textbox', { name });
  await openSignedIn(page, driver, '/app/i-drive');

  await test.step('Publish trip asks for a licence and creates nothing', async () => {
    await expect(shown(page, 'Before you publish')).toBeVisible();
    await button(page, 'Publish trip').click();
    await expect(page.getByRole('alert')).toHaveText(
      'You need an approved licence to publish a trip.',
    );
    expect((await driver.api.listMyTrips()).items).toEqual([]);
  });

  await test.step('a licence is sent, rejected, sent again and approved', async () => {
    const licence = page.getByRole('group', { name: 'Driving licence' });
    const sideways = await sharp(await photo(2400, 1500))
      .withMetadata({ orientation: 6 })
      .toBuffer();
    async function send(source: string) {
      const choosing = page.waitForEvent('filechooser');
      await button(licence, source).click();
      await (
        await choosing
      ).setFiles({ name: 'IMG.jpg', mimeType: 'image/jpeg', buffer: sideways });
      await button(page, /^Send · \d+ kB$/).click();
      await expect(licence).toContainText('Pending');
      return { id: (await admin.api.listDocumentsToReview()).items[0]!.id };
    }

    await button(page.getByRole('dialog'), /^Driving licence/).click();
    const params = await send('Gallery');
    const stored = await (await admin.api.documentFile({ params })).arrayBuffer();
    expect(await sharp(stored).metadata()).toMatchObject({ width: 1000, height: 1600 });
    await admin.api.reviewDocument({ params, body: { status: 'rejected', reason: 'Too dark' } });
    await expect(licence).toContainText('RejectedReason: Too dark');
    await admin.api.reviewDocument({ params: await send('Camera'), body: { status: 'approved' } });
    await expect(licence).toContainText('Approved');
    await expectAccessible(page);
  });

  await test.step('a vehicle is added and a trip published', async () => {
    await page.getByRole('tab', { name: 'Trips' }).click();
    await button(page, /^Vehicle/).click();
    const vehicle = { Make: 'Toyota', Model: 'Yaris', Colour: 'Blue', Plate: 'ab 1234 rb' };
    for (const [name, text] of Object.entries(vehicle)) await field(name).fill(text);
    await button(page, 'Save').click();

    await expect(shown(page, 'Publish your next journey')).toBeVisible();
    await button(page, 'Publish trip').click();
    await choosePlace(page, 'From', 'cotonou');
    await choosePlace(page, 'To', 'parakou');
    await choosePlace(page, 'Add a stop', 'bohicon');
    await chooseDepartureTime(page, '07:30');
    await expect(field('Price per seat')).toHaveValue(/^\d+00$/);
    await field('Price per seat').fill('6 000');
    await field('Meeting point').fill('Étoile Rouge');
    await expectAccessible(page);
    await button(page, 'Publish trip').click();
    await expect(shown(page, 'No request yet')).toBeVisible();
  });

  const booking = passengerPage.getByRole('group', { name: 'Your booking' });
  await test.step('a stranger books, and each gets what it takes to meet', async () => {
    await openSignedIn(
      passengerPage,
      await server.user({ name: 'Passager Exemple' }),
      '/app/carpool',
    );
    await searchTomorrow(passengerPage, 'cotonou', 'bohicon');
    await expect(results(passengerPage)).toContainText('6 000 FCFA');
    await results(passengerPage).click();
    await button(passengerPage, /^Book/).click();

    await button(page, 'Accept Passager').click();
    await expect(button(page, 'Call Passager Exemple')).toBeVisible();
    await expect(booking).toContainText(/07:30.*Étoile Rouge.*Toyota Yaris · BluePlate AB 1234 RB/);
    await expect(button(booking, 'WhatsApp Conducteur Exemple')).toBeVisible();
  });

  await test.step('twelve hours after departure the passenger rates the driver', async () => {
    await server.skipAhead(Date.parse(tomorrowAt('07:30')) + 13 * HOUR_MS - server.now());
    await booking.getByRole('radio', { name: '4 stars' }).click();
    await passengerPage.getByRole('textbox', { name: 'Comment' }).fill('On time');
    await button(passengerPage, 'Send').click();

    await expect(booking.getByRole('img', { name: '4 stars' })).toBeVisible();
    await expect(
      booking.getByRole('img', { name: 'Rated 4.0 out of 5 by 1 passenger' }),
    ).toBeVisible();
    await expect(shown(passengerPage, 'On time')).toBeVisible();
  });
});
