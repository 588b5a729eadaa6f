// One download for both sides of a trip: what two downloads share would be fetched at start-up.
export * from '../features/carpool/pages';
export * from '../features/i-drive/pages';
