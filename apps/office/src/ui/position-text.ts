import { lngLat } from '@carpool/contract/shapes';
import type { LngLat } from '@carpool/rules/geo';

/** Six decimals are a tenth of a metre. */
const roundPosition = ([lng, lat]: number[]): LngLat => [
  Number(lng?.toFixed(6)),
  Number(lat?.toFixed(6)),
];

/** Latitude first, as maps apps copy it. */
export const formatPosition = (position: LngLat): string =>
  roundPosition(position).reverse().join(', ');

const DEGREES = String.raw`(-?\d+(?:[.,]\d+)?)°?`;
const POSITION = new RegExp(String.raw`^${DEGREES}(?:\s*[;,]\s*|\s+)${DEGREES}$`);
/** `6,37` is half of a position written the French way, not latitude 6 and longitude 37. */
const ONE_NUMBER = /^-?\d+,\d+$/;

/** Reads `6.3654, 2.4183`, also with decimal commas, a semicolon, a tab or brackets. */
export function parsePosition(text: string): LngLat | null {
  const bare = text.replace(/[()]/g, '').replaceAll('−', '-').trim();
  const [, lat, lng] = (!ONE_NUMBER.test(bare) && POSITION.exec(bare)) || [];
  const numbers = [lng, lat].map((degrees) => Number(degrees?.replace(',', '.')));
  return lngLat.safeParse(numbers).data ?? null;
}
