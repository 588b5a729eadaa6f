import type { ReportReason } from '@carpool/contract/carpool/inputs';
import type { Report, TimedPoint, TripAlert, TripSummary } from '@carpool/contract/carpool/schemas';
import type { BookingReason, BookingStatus, Party } from '@carpool/rules/carpool/booking';
import type { LocatedPoint } from '@carpool/rules/carpool/planning';
import type { NamedPoint } from '@carpool/rules/carpool/trip';
import type { Route } from '@carpool/rules/route';
import type { Generated } from 'kysely';

export interface CarpoolTables {
  tripRoutes: {
    id: string;
    kind: Route['kind'];
    /** Origin, stops and destination, each with the index of its vertex in the polyline. */
    points: (NamedPoint & { vertex: number })[];
    polyline: string;
    durationMin: number;
  };
  trips: Omit<TripSummary, 'id' | 'stops' | 'driver'> & {
    id: Generated<string>;
    plate: string | null;
    routeId: string;
    /** Each with the time from the departure until it is reached. */
    stops: (LocatedPoint & { delayMs: number })[];
    meetingPoint: string | null;
    /** When timed work must next look at the trip. Null once it is cancelled or done. */
    dueAt: string | null;
    createdAt: string;
  };
  bookings: {
    id: Generated<string>;
    position: Generated<number>;
    tripId: string;
    passengerId: string | null;
    seats: number;
    status: BookingStatus;
    reason: BookingReason | null;
    pickup: TimedPoint | null;
    dropoff: TimedPoint | null;
    createdAt: string;
  };
  ratings: {
    id: Generated<string>;
    bookingId: string;
    driverId: string | null;
    stars: number;
    comment: string | null;
    createdAt: string;
  };
  tripAlerts: {
    id: Generated<string>;
    userId: string;
    wish: Omit<TripAlert, 'id'>;
    /** Where its ends lie on the search grid, so that a new trip reads only the alerts on its way. */
    fromCell: number;
    toCell: number;
    startAt: string;
    endAt: string;
    toldTripIds: Generated<string[]>;
  };
  reports: {
    id: Generated<string>;
    tripId: string;
    reporterId: string | null;
    reportedId: string | null;
    reportedRole: Party;
    reason: ReportReason;
    details: string | null;
    status: Generated<Report['status']>;
    note: string | null;
    createdAt: string;
    resolvedAt: string | null;
  };
  idempotencyKeys: {
    userId: string;
    key: string;
    /** A hash of the request that first used the key. */
    fingerprint: string;
    resultIds: string[];
    createdAt: string;
  };
}
