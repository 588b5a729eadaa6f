import { HOUR_MS, toIso } from '@carpool/rules/time';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import {
  aUser,
  pushLive,
  renderApp,
  requests,
  serve,
  setOnline,
  toasts,
} from '../../../test/render';
import { aBooking, aTrip, TRIP_DAY } from '../../../test/trips';
import { readSearch, toParams } from './search-params';

const trip = aTrip();
const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const sent = (name: string) =>
  requests.filter((each) => each.name === name).map((each) => each.input);
const contact = { name: 'Driver Sample', phone: '+22890112345' };

it('searches by name and shows each time on its own country’s clocks', async () => {
  const pickup = { label: 'Cotonou', gapM: 4200, at: trip.departAt, country: 'BJ' } as const;
  const dropoff = { label: 'Lomé', gapM: 0, at: `${TRIP_DAY}T09:00:00Z`, country: 'TG' } as const;
  await renderApp('CarpoolSearch', {
    server: { searchTrips: () => ({ items: [{ ...trip, pickup, dropoff }] }) },
  });
  expect(await screen.findAllByRole('button', { name: / → / })).toHaveLength(4);
  await press('Search');
  expect(screen.getAllByText('Choose a place')).toHaveLength(2);

  await press('From');
  fireEvent.changeText(screen.getByLabelText('Town, neighbourhood or station'), 'akpakpa');
  await press(/^Akpakpa, Cotonou/);
  await press('To');
  await press(/^Lomé$/);
  await press('Search');

  const card = await screen.findByRole('button', { name: /3 seats left/ });
  expect(card).toHaveTextContent(
    /07:00CotonouBenin time · 4.2 km from Akpakpa.*~09:00LoméTogo time/,
  );
});

it('reads a search back from its link, and refuses one that was cut', () => {
  const from = { label: 'Akpakpa, Cotonou', lat: 6.36, lng: 2.43, country: 'BJ' } as const;
  const search = { from, to: { ...from, label: 'B' }, date: TRIP_DAY, timeFrom: '06:00', seats: 2 };
  expect(readSearch(toParams(search))).toEqual(search);
  expect(readSearch({ ...toParams(search), to: '2.43,6.3' })).toBeUndefined();
});

it('books nothing offline, and retries a lost reply under the same key', async () => {
  await renderApp('TripDetail', {
    params: { id: trip.id },
    user: aUser(),
    server: { getTrip: () => trip, createBooking: () => Promise.reject(new TypeError('lost')) },
  });
  await screen.findByText('154 km · about 3 h');
  await setOnline(false);
  await press(/^Book/);
  await screen.findByText('No connection, try again');
  await setOnline(true);
  expect(sent('createBooking')).toEqual([]);

  await press(/^Book/);
  await screen.findByText('No connection, try again');
  await press('Seats: more');
  await press(/^Book/);
  await screen.findByText('No connection, try again');
  await press('Seats: fewer');
  const myBooking = aBooking();
  serve({ createBooking: () => ({ ...myBooking, trip }), getTrip: () => ({ ...trip, myBooking }) });
  await press(/^Book/);

  await screen.findByText('Pending');
  await waitFor(() => expect(toasts()).toContain('Request sent to the driver'));
  const [first, other, retry] = sent('createBooking').map((input) => input.headers);
  expect(retry).toEqual(first);
  expect(other).not.toEqual(first);
});

it('shares a link that opens the trip', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderApp('TripDetail', { params: { id: trip.id }, server: { getTrip: () => trip } });
  await press('Share this trip');
  expect(share.mock.lastCall![0].message).toMatch(
    new RegExp(`Cotonou → Lomé.*07:00 \\(Benin time\\).*\\nhttp.*/app/trips/${trip.id}$`),
  );
});

it('offers Call and WhatsApp as soon as the driver accepts', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const booking = { ...aBooking(), trip };
  await renderApp('MyBookings', {
    user: aUser(),
    server: { listBookings: () => ({ items: [booking] }) },
  });
  await screen.findByText('Pending');
  expect(screen.queryByText('Call')).toBeNull();

  const status = 'accepted';
  serve({
    listBookings: () => ({ items: [{ ...booking, status, contact, plate: 'TG 1234 AB' }] }),
  });
  await pushLive({ type: 'booking_changed', bookingId: booking.id, tripId: trip.id, status });
  await screen.findByText('Plate TG 1234 AB');
  await press('Call Driver Sample');
  await press('WhatsApp Driver Sample');
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+22890112345',
    expect.stringMatching(/^https:\/\/wa\.me\/22890112345\?text=.*Cotonou/),
  ]);
});

it('after the trip, hides a number that it still holds and takes a no-show report', async () => {
  const past = aTrip({ status: 'done', departAt: toIso(Date.now() - 61 * HOUR_MS) });
  const booking = {
    ...aBooking({ status: 'completed', contact, plate: 'TG 1234 AB' }),
    trip: past,
  };
  await renderApp('MyBookings', {
    params: { when: 'past' },
    user: aUser(),
    server: { listBookings: () => ({ items: [booking] }), createReport: () => ({ id: trip.id }) },
  });
  await screen.findByText('How was your trip?');
  expect(screen.queryByText(/Call|\+228|TG 1234 AB/)).toBeNull();

  await press('Report a no-show or a problem');
  await press('Did not show up', 'radio');
  await press('Send');
  await waitFor(() => expect(toasts()).toContain('Report sent. Thank you.'));
  expect(sent('createReport')).toMatchObject([
    { body: { bookingId: booking.id, reason: 'no_show' } },
  ]);
});
