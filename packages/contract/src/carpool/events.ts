import { BOOKING_STATUSES } from '@carpool/rules/carpool/booking';
import { TRIP_STATUSES } from '@carpool/rules/carpool/trip';
import { z } from 'zod';
import { id } from '../shapes';

/** Events say what to refetch. Names, numbers and plates only travel in replies. */
export const carpoolEvents = [
  /** Sent to the trip's topic and to its driver. */
  z.object({
    type: z.literal('trip_changed'),
    tripId: id,
    status: z.enum(TRIP_STATUSES),
    seatsLeft: z.number().int(),
  }),
  /** Sent to the passenger and the driver only. */
  z.object({
    type: z.literal('booking_changed'),
    bookingId: id,
    tripId: id,
    status: z.enum(BOOKING_STATUSES),
  }),
] as const satisfies readonly z.ZodObject[];
