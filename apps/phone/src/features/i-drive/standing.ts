import type {
  DocumentKind,
  DocumentStatus,
  DriverDocument,
  Vehicle,
} from '@carpool/contract/drivers/schemas';
import { passengerSeats } from '@carpool/rules/carpool/trip';

export interface Standing {
  status: DocumentStatus | 'missing';
  /** The latest photo, unless it is the approved one. */
  unapproved: DriverDocument | undefined;
}

/** Where a driver stands for one kind of document. An approval outlasts a newer photo's review. */
export function standingOf(newestFirst: DriverDocument[], kind: DocumentKind): Standing {
  const ofKind = newestFirst.filter((document) => document.kind === kind);
  const unapproved = ofKind.find(({ status }) => status !== 'approved');
  const approved = ofKind.some(({ status }) => status === 'approved');
  return { status: approved ? 'approved' : (unapproved?.status ?? 'missing'), unapproved };
}

export const takesPassengers = ({ seats }: Vehicle): boolean => passengerSeats(seats) > 0;

export const vehicleName = ({ make, model }: Vehicle): string => `${make} ${model}`;
