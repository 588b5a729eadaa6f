import { ApiError } from '@carpool/contract/errors';
import { DAY_MS, HOUR_MS, toIso } from '@carpool/rules/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { expectToast, lostReply, press, sent } from '../../../test/actions';
import { aUser, phoneClock, pushLive, renderApp, serve, setOnline } from '../../../test/render';
import { aBooking, aTrip, TRIP_DAY } from '../../../test/trips';
import { rideOn, toBookingInput } from './ride';
import { readSearch, toParams } from './search-params';

const trip = aTrip();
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
    server: { getTrip: () => trip, createBooking: lostReply },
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
  const myBooking = aBooking();
  serve({ createBooking: () => ({ ...myBooking, trip }), getTrip: () => ({ ...trip, myBooking }) });
  await press(/^Book/);

  await screen.findByText('Pending');
  await expectToast('Request sent to the driver');
  const [first, retry] = sent('createBooking').map((input) => input.headers);
  expect(first).toEqual({ 'idempotency-key': expect.any(String) });
  expect(retry).toEqual(first);

  const declined = aBooking({ status: 'declined', reason: 'by_driver' });
  serve({ getTrip: () => ({ ...trip, myBooking: declined }), createBooking: lostReply });
  await pushLive({ type: 'trip_changed', tripId: trip.id, status: 'open', seatsLeft: 3 });
  await press(/^Book/);
  await screen.findByText('No connection, try again');
  expect(sent('createBooking')[2]!.headers).not.toEqual(first);
});

it.each([
  ['a year ahead', -365 * DAY_MS, HOUR_MS, 'Book'],
  ['a year behind', 365 * DAY_MS, -HOUR_MS, 'Find another trip'],
])('goes by the server’s clock on a phone set %s', async (_, behindMs, leavesInMs, action) => {
  phoneClock.behindMs = behindMs;
  const departAt = toIso(Date.now() + behindMs + leavesInMs);
  await renderApp('TripDetail', {
    params: { id: trip.id },
    server: { getTrip: () => aTrip({ departAt }) },
  });
  expect(await screen.findByRole('button', { name: action })).toBeOnTheScreen();
});

it('shows someone who joins on the way their own time among the stops', async () => {
  const from = '1.8153,6.2515,BJ,Grand-Popo';
  await renderApp('TripDetail', { params: { id: trip.id, from }, server: { getTrip: () => trip } });
  await screen.findByText('You get on here');
  expect(screen.root).toHaveTextContent(
    /07:00Cotonou.*~08:30Grand-PopoYou get on here.*~09:00LoméYou get off here/,
  );
});

it('asks for no pick-up in the town that the trip leaves from, wherever a map centres it', () => {
  const asked = (label: string, lat: number) =>
    toBookingInput(trip, rideOn(trip, { pickup: { label, lat, lng: 2.42, country: 'BJ' } })).pickup;
  expect(asked('Cotonou', 6.38)).toBeNull();
  expect(asked('Akpakpa', 6.38)).toMatchObject({ label: 'Akpakpa' });
  expect(asked('Cotonou', 6.45)).toMatchObject({ lat: 6.45 });
});

it('leads from a link to no trip to the search', async () => {
  await renderApp('TripDetail', { params: { id: trip.id } });
  await screen.findByText('Trip not found');
  expect(screen.getByRole('button', { name: 'Find a trip' })).toBeOnTheScreen();
});

it('shares a link that opens the trip', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderApp('TripDetail', { params: { id: trip.id }, server: { getTrip: () => trip } });
  await press('Share this trip');
  expect(share.mock.lastCall![0].message).toMatch(
    new RegExp(`Cotonou → Lomé.*07:00 \\(Benin time\\).*\\nhttp.*/app/trips/${trip.id}$`),
  );
});

it('offers Call and WhatsApp once accepted, also offline with My bookings never opened', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const booking = { ...aBooking(), trip };
  await renderApp('CarpoolSearch', { user: aUser() });

  const status = 'accepted';
  serve({
    listBookings: () => ({ items: [{ ...booking, status, contact, plate: 'TG 1234 AB' }] }),
  });
  await pushLive({ type: 'booking_changed', bookingId: booking.id, tripId: trip.id, status });
  await waitFor(() => expect(sent('listBookings')).toHaveLength(1));
  await setOnline(false);
  await press('My bookings');
  await screen.findByText('Plate TG 1234 AB');
  await press('Call Driver Sample');
  await press('WhatsApp Driver Sample');
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+22890112345',
    expect.stringMatching(/^https:\/\/wa\.me\/22890112345\?text=.*Cotonou/),
  ]);
});

it('after the trip, hides a number that it still holds, and takes a report and a rating', async () => {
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
  await expectToast('Report sent. Thank you.');
  expect(sent('createReport')).toMatchObject([
    { body: { bookingId: booking.id, reason: 'no_show' } },
  ]);

  serve({ getBooking: () => booking, rateBooking: lostReply });
  await press('4 stars', 'radio');
  await press('Send');
  await screen.findByText('No connection, try again');
  serve({ rateBooking: () => Promise.reject(new ApiError('already_rated')) });
  await press('Send');
  await expectToast('Thank you for your rating');
});

it('keeps a list that could not be refreshed, and says so until it can', async () => {
  const booking = { ...aBooking({ status: 'pending' }), trip };
  const server = { listBookings: () => ({ items: [booking] }) };
  const changed = () =>
    pushLive({
      type: 'booking_changed',
      bookingId: booking.id,
      tripId: trip.id,
      status: 'pending',
    });
  await renderApp('MyBookings', { user: aUser(), server });
  await screen.findByText('Cotonou');

  serve({ listBookings: () => Promise.reject(new ApiError('rate_limited')) });
  await changed();
  await screen.findByText('not refreshed');
  expect(screen.getByText('Cotonou')).toBeOnTheScreen();

  serve(server);
  await changed();
  await waitFor(() => expect(screen.queryByText('not refreshed')).toBeNull());
});
