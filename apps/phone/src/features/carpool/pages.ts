export { BookingsScreen } from './bookings-screen';
export { RateScreen } from './rate-screen';
export { ReportScreen } from './report-screen';
export { ResultsScreen } from './results-screen';
export { SearchScreen } from './search-screen';
export { TripScreen } from './trip-screen';
