import type { DriverDocument } from '@carpool/contract/drivers/schemas';
import { ApiError } from '@carpool/contract/errors';
import { DAY_MS } from '@carpool/rules/time';
import { act, cleanup, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { Image } from 'react-native-compressor';
import { expectToast, lostReply, press, sent } from '../../../test/actions';
import { aUser, renderApp, serve } from '../../../test/render';
import { aBooking, anId, aTrip } from '../../../test/trips';
import { withStop } from './trip-draft';

const user = aUser({ id: anId(2) });
const vehicle = {
  id: anId(20),
  ownerId: user.id,
  make: 'Toyota',
  model: 'Corolla',
  colour: 'Grey',
  plate: 'AB 1234 RB',
  seats: 5,
};
const licence: DriverDocument = {
  id: anId(40),
  ownerId: user.id,
  kind: 'licence',
  status: 'approved',
  reason: null,
  hasFile: true,
  createdAt: '2027-01-01T00:00:00.000Z',
  reviewedAt: null,
};
const ready = {
  listDocuments: () => ({ items: [licence] }),
  listVehicles: () => ({ items: [vehicle] }),
  listMyTrips: () => ({ items: [] }),
};

describe('documents', () => {
  class FakeXhr {
    static last: FakeXhr;
    upload: { onprogress?: (event: object) => void } = {};
    onload?: () => void;
    onerror?: () => void;
    open = jest.fn();
    setRequestHeader = jest.fn();
    abort = jest.fn();
    send = jest.fn(() => (FakeXhr.last = this));
  }
  const picked = new File(Paths.cache, 'picked.jpg');
  const compressed = new File(Paths.cache, 'compressed.jpg');
  const taken = { canceled: false, assets: [{ uri: picked.uri }] } as never;
  const open = (items: DriverDocument[] = []) =>
    renderApp('IDrive', {
      user,
      params: { tab: 'documents' },
      server: { ...ready, listDocuments: () => ({ items }) },
    });

  beforeEach(() => {
    Object.assign(globalThis, {
      XMLHttpRequest: FakeXhr,
      FormData: require('react-native/Libraries/Network/FormData').default,
    });
    for (const file of [picked, compressed]) file.create({ overwrite: true });
    compressed.write('x'.repeat(180_000));
    jest.mocked(Image.compress).mockResolvedValue(compressed.uri);
    jest.mocked(Picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
    jest.mocked(Picker.launchCameraAsync).mockResolvedValue(taken);
    jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValue(taken);
  });

  it('compresses a photo, shows progress, keeps it through a failure, then erases it', async () => {
    await open();
    await press('Camera: Driving licence');
    await press('Send · 180 kB');
    expect(Image.compress).toHaveBeenCalledWith(
      picked.uri,
      expect.objectContaining({ compressionMethod: 'auto', maxWidth: 1600, maxHeight: 1600 }),
    );
    await act(async () => FakeXhr.last.upload.onprogress!({ loaded: 40, total: 100 }));
    await screen.findByText('Sending 40%');
    await act(async () => FakeXhr.last.onerror!());
    await screen.findByText('No connection, try again');

    await press('Send · 180 kB');
    const xhr = FakeXhr.last;
    expect(xhr.open).toHaveBeenCalledWith('POST', expect.stringMatching(/\/documents$/));
    expect(xhr.setRequestHeader).toHaveBeenCalledWith('authorization', 'Bearer token');
    expect(
      (xhr.send.mock.lastCall as unknown as [{ getParts(): object[] }])[0].getParts(),
    ).toMatchObject([
      { fieldName: 'kind', string: 'licence' },
      { fieldName: 'file', uri: compressed.uri, type: 'image/jpeg' },
    ]);
    const pending = { ...licence, status: 'pending' } as const;
    serve({ listDocuments: () => ({ items: [pending] }) });
    await act(async () =>
      Object.assign(xhr, { status: 201, responseText: JSON.stringify(pending) }).onload!(),
    );
    await screen.findByText('Pending');
    await waitFor(() => expect([picked.exists, compressed.exists]).toEqual([false, false]));
  });

  it('offers the gallery when the camera is refused, and stops an upload that is closed', async () => {
    jest
      .mocked(Picker.requestCameraPermissionsAsync)
      .mockResolvedValue({ granted: false } as never);
    await open([{ ...licence, id: anId(41), status: 'rejected', reason: 'Blurred' }, licence]);
    await screen.findByText('Your new photo was rejected. This approval stands.');
    await press('Replace the photo: Driving licence');
    await press('Camera: Driving licence');
    await screen.findByRole('button', { name: 'Open settings' });

    await press('Gallery: Driving licence');
    await press(/^Send ·/);
    await press('Close');
    expect(FakeXhr.last.abort).toHaveBeenCalled();
  });

  it('finds the photo again when the phone closed the app behind its camera', async () => {
    jest.mocked(Picker.launchCameraAsync).mockReturnValue(new Promise(() => {}));
    jest.mocked(Picker.getPendingResultAsync).mockResolvedValue(taken);
    await open();
    await press('Camera: ID card');
    cleanup();

    await open();
    await screen.findByRole('button', { name: /^Send ·/ });
    expect(screen.getByRole('heading', { name: 'ID card' })).toBeOnTheScreen();
  });
});

it('says why a vehicle cannot be deleted, and edits it', async () => {
  const deleteVehicle = () => Promise.reject(new ApiError('vehicle_in_use'));
  await renderApp('IDrive', {
    user,
    params: { tab: 'vehicles' },
    server: { ...ready, deleteVehicle, updateVehicle: () => vehicle },
  });
  await press(/Corolla/);
  await press('Delete vehicle');
  await screen.findByText('Delete this vehicle?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete vehicle' }).at(-1)!);
  await screen.findByText(/An upcoming trip needs this vehicle/);

  fireEvent.changeText(screen.getByLabelText('Colour'), 'Red');
  await press('Save');
  await expectToast('Vehicle saved');
  expect(sent('updateVehicle')).toMatchObject([{ body: { colour: 'Red' } }]);
});

it('adds one vehicle when the first reply is lost, even with a field corrected', async () => {
  await renderApp('VehicleForm', { user, server: { ...ready, createVehicle: lostReply } });
  for (const label of ['Make', 'Model', 'Colour', 'Plate'])
    fireEvent.changeText(await screen.findByLabelText(label), 'A');
  await press('Save');
  await screen.findByText('No connection, try again');
  serve({ createVehicle: () => vehicle });
  fireEvent.changeText(screen.getByLabelText('Colour'), 'Red');
  await press('Save');
  await expectToast('Vehicle saved');
  const [first, retry] = sent('createVehicle').map(({ body }) => body as object);
  expect(first).toHaveProperty('id');
  expect(retry).toEqual({ ...first, colour: 'Red' });
});

describe('trips', () => {
  const trip = aTrip();

  it('repeats the return trip on chosen days, on the clocks of its own origin', async () => {
    await renderApp('TripForm', {
      user,
      params: { id: trip.id, purpose: 'return' },
      server: { ...ready, getTrip: () => trip, createTripSeries: () => ({ items: [trip, trip] }) },
    });
    await press('Publish trip');
    await screen.findByText('Choose a time');
    await press('Time');
    await press('18 h', 'radio');
    await press('18:00', 'radio');
    await press('Repeat on these days', 'switch');
    await press('Publish 2 trips');

    await expectToast('2 trips published');
    const firstMs = Date.parse(trip.departAt.replace('T06', 'T18'));
    const departAts = [firstMs, firstMs + 7 * DAY_MS].map((ms) => new Date(ms).toISOString());
    expect(sent('createTripSeries')).toMatchObject([
      { body: { from: { label: 'Lomé' }, to: { label: 'Cotonou' }, departAts } },
    ]);
  });

  it('publishes once when the first reply is lost, even with a field changed', async () => {
    await renderApp('TripForm', {
      user,
      params: { id: trip.id, purpose: 'again' },
      server: { ...ready, getTrip: () => trip, createTrip: lostReply },
    });
    await press('Publish trip');
    await screen.findByText('No connection, try again');
    serve({ createTrip: () => Promise.reject(new ApiError('idempotency_key_reused')) });
    await press('Seats offered: fewer');
    await press('Publish trip');
    await expectToast('Already published, without your last change');
    const [first, retry] = sent('createTrip');
    expect(first!.headers).toEqual({ 'idempotency-key': expect.any(String) });
    expect(retry!.headers).toEqual(first!.headers);
  });

  it('warns before a new price cancels a pending request', async () => {
    const asked = aTrip({ requests: [aBooking()] });
    await renderApp('DriverTrip', {
      user,
      params: { id: trip.id },
      server: { ...ready, getTrip: () => asked, updateTrip: () => trip },
    });
    await press('Edit trip');
    fireEvent.changeText(await screen.findByLabelText('Price per seat (FCFA)'), '3 500');
    await press('Save');
    await screen.findByText(/The pending request will be cancelled/);
    expect(sent('updateTrip')).toEqual([]);
    await press('Edit trip');
    await expectToast('Trip saved');
    expect(sent('updateTrip')).toMatchObject([
      { body: { priceXof: 3500, departAt: trip.departAt } },
    ]);
  });

  it('locks the terms once a seat is taken, down to the departure’s seconds', async () => {
    const booked = aTrip({ seatsLeft: 1, departAt: trip.departAt.replace(':00.000', ':42.000') });
    await renderApp('TripForm', {
      user,
      params: { id: trip.id, purpose: 'edit' },
      server: { ...ready, getTrip: () => booked, updateTrip: () => booked },
    });
    await press('Seats offered: fewer');
    for (const name of [/^From/, /^Time/, 'Seats offered: fewer']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    await press('Save');
    await expectToast('Trip saved');
    expect(sent('updateTrip')).toMatchObject([
      { body: { seatsTotal: 2, departAt: booked.departAt } },
    ]);
  });

  it('declines a request from the list', async () => {
    const request = aBooking();
    await renderApp('IDrive', {
      user,
      server: { ...ready, listMyTrips: () => ({ items: [aTrip({ requests: [request] })] }) },
    });
    await press('Decline Passenger');
    serve({ declineBooking: () => ({ ...request, trip }), listMyTrips: () => ({ items: [trip] }) });
    await screen.findByText('Decline this booking?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Decline' }).at(-1)!);
    await waitFor(() => expect(screen.queryByText('Passenger')).toBeNull());
    expect(sent('declineBooking')).toMatchObject([{ params: { id: request.id } }]);
  });

  it('puts stops in driving order, whatever order they are typed in', () => {
    const [from, to, ...typed] = [6.4, 9.3, 7.8, 6.5, 7.2].map((lat) => ({ lat, lng: 2.3 }));
    const stops = typed.reduce<typeof typed>(
      (stops, stop) => withStop({ from: from!, to: to!, stops }, stop),
      [],
    );
    expect(stops.map(({ lat }) => lat)).toEqual([6.5, 7.2, 7.8]);
  });
});
