import type { Reading } from '@carpool/rules/reading';

export interface PositionListener {
  onReading: (reading: Reading) => void;
  /** The permission was withdrawn on the way. */
  onRevoked: () => void;
  /** The words of Android's ongoing notification. */
  notice: { title: string; body: string };
}

/** A stream of positions: the GPS, or a simulated drive. It has one listener at a time. */
export interface PositionSource {
  /** Rejects when there can be no positions, as with location switched off. */
  start(listener: PositionListener): Promise<void>;
  /** May be called at any moment, also while `start` is under way. */
  stop(): Promise<void>;
}

type Coordinates = Pick<GeolocationCoordinates, 'latitude' | 'longitude' | 'speed' | 'heading'> & {
  accuracy: number | null;
};

/** Browsers and expo-location give a fix the same shape. */
export const toReading = (fix: { timestamp: number; coords: Coordinates }): Reading => ({
  atMs: fix.timestamp,
  lat: fix.coords.latitude,
  lng: fix.coords.longitude,
  speedMs: fix.coords.speed,
  accuracyM: fix.coords.accuracy,
  headingDeg: fix.coords.heading,
});
