import type { Place } from '@carpool/rules/place';
import type { NearbyPlace } from '@carpool/rules/place-set';

const OPENING = Buffer.from('{"items":[');
/** Half the Earth's girth has eight digits; then come `}` and `,`. */
const MOST_BYTES_AFTER_A_PLACE = 10;

/** Each place's JSON up to its distance. A change makes a new object, and so a new entry. */
const serialised = new WeakMap<Place, Buffer>();

function bytesOf(place: Place): Buffer {
  let bytes = serialised.get(place);
  if (!bytes) {
    bytes = Buffer.from(`${JSON.stringify(place).slice(0, -1)},"distanceM":`);
    serialised.set(place, bytes);
  }
  return bytes;
}

/** The reply to `/places/nearby`, copied together from bytes that were encoded once. */
export function nearbyReply(nearby: NearbyPlace[]): Buffer {
  const parts = nearby.map(({ place }) => bytesOf(place));
  const room = parts.reduce((sum, { length }) => sum + length + MOST_BYTES_AFTER_A_PLACE, 0);
  const reply = Buffer.allocUnsafe(OPENING.length + room + 2);
  let at = OPENING.copy(reply);
  nearby.forEach(({ distanceM }, i) => {
    const part = parts[i] as Buffer;
    reply.set(part, at);
    at += part.length;
    // Byte by byte, because `Buffer.write` costs more than these few digits.
    const ending = `${Math.round(distanceM)}}${i < parts.length - 1 ? ',' : ''}`;
    for (let c = 0; c < ending.length; c++) reply[at++] = ending.charCodeAt(c);
  });
  at += reply.write(']}', at, 'latin1');
  return reply.subarray(0, at);
}
