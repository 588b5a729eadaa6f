import type { Slot } from '@carpool/rules/place-set';
import type { Neighbour } from '@carpool/rules/point-index';
import { RawReply } from '../../http/handlers';

const OPENING = Buffer.from('{"items":[');
/** Half the Earth's girth has eight digits; then come `}` and `,`. */
const MOST_BYTES_AFTER_A_PLACE = 10;

/** Room for a reply of the default length. */
const SPARE_BYTES = 32 * 1024;
const MOST_SPARES = 64;
/** Buffers whose reply has gone. Filling one that is still in the processor's cache is far quicker. */
const spares: Buffer[] = [];

/** A place's JSON up to its distance. */
const bytesOf = (slot: Slot): Uint8Array =>
  (slot.encoded ??= Buffer.from(`${JSON.stringify(slot.place).slice(0, -1)},"distanceM":`));

/** The reply to `/places/nearby`, copied together from bytes that were encoded once. */
export function nearbyReply(nearby: Neighbour<Slot>[]): RawReply {
  const parts = nearby.map(({ item }) => bytesOf(item));
  const room = parts.reduce((sum, { length }) => sum + length + MOST_BYTES_AFTER_A_PLACE, 0);
  const size = OPENING.length + room + 2;
  const reply =
    (size <= SPARE_BYTES && spares.pop()) || Buffer.allocUnsafe(Math.max(size, SPARE_BYTES));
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
  const raw = new RawReply(reply.subarray(0, at));
  if (size <= SPARE_BYTES) raw.onSent = () => spares.length < MOST_SPARES && spares.push(reply);
  return raw;
}
