/** What one account, or one trip, may hold. Each is far above ordinary use. */
export const CARPOOL_LIMITS = {
  upcomingTripsPerDriver: 1000,
  activeBookingsPerPassenger: 200,
  requestsPerTrip: 500,
  /** Each request rings the driver's phone, so asking and cancelling cannot go on for ever. */
  requestsPerPassengerAndTrip: 20,
  alertsPerUser: 20,
  /** An alert ends once it has announced this many trips. */
  noticesPerAlert: 5,
  reportsPerDay: 20,
} as const;
