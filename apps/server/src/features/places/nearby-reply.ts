import type { Slot } from '@carpool/rules/place-set';
import type { Neighbour } from '@carpool/rules/point-index';

const OPENING = Buffer.from('{"items":[');
/** Half the Earth's girth has eight digits; then come `}` and `,`. */
const MOST_BYTES_AFTER_A_PLACE = 10;

/** A place's JSON up to its distance. */
const bytesOf = (slot: Slot): Uint8Array =>
  (slot.encoded ??= Buffer.from(`${JSON.stringify(slot.place).slice(0, -1)},"distanceM":`));

/** The reply to `/places/nearby`, copied together from bytes that were encoded once. */
export function nearbyReply(nearby: Neighbour<Slot>[]): Buffer {
  const parts = nearby.map(({ item }) => bytesOf(item));
  const room = parts.reduce((sum, { length }) => sum + length + MOST_BYTES_AFTER_A_PLACE, 0);
  const reply = Buffer.allocUnsafe(OPENING.length + room + 2);
  let at = OPENING.copy(reply);
  nearby.forEach(({ distanceM }, i) => {
    const part = parts[i] as Uint8Array;
    reply.set(part, at);
    at += part.length;
    // Byte by byte, because `Buffer.write` costs more than these few digits.
    const ending = `${Math.round(distanceM)}}${i < parts.length - 1 ? ',' : ''}`;
    for (let c = 0; c < ending.length; c++) reply[at++] = ending.charCodeAt(c);
  });
  at += reply.write(']}', at, 'latin1');
  return reply.subarray(0, at);
}
