export { DriverTripScreen } from './driver-trip-screen';
export { IDriveScreen } from './i-drive-screen';
export { TripFormScreen } from './trip-form-screen';
export { VehicleScreen } from './vehicle-screen';
