import { randomBytes } from 'node:crypto';
import { sameSecret, type KeyedHash } from '../../platform/secret';

/** Whom sign-in attempts are counted against, so that a stranger spends only their own budget. */
export interface Requester {
  requester: string;
  knownDevice: boolean;
}

/** Proof, for later, that this device has signed in with this number. */
export function issueDeviceKey(keyedHash: KeyedHash, phone: string): string {
  const nonce = randomBytes(16).toString('base64url');
  return `${nonce}.${keyedHash('device', phone, nonce)}`;
}

/** One subscriber holds a whole /64 of IPv6. */
function networkOf(address: string): string {
  if (!address.includes(':') || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

export function identifyRequester(
  keyedHash: KeyedHash,
  { phone, deviceKey = '' }: { phone: string; deviceKey?: string },
  address: string,
): Requester {
  const [nonce = '', proof = ''] = deviceKey.split('.');
  const knownDevice = sameSecret(proof, keyedHash('device', phone, nonce));
  return {
    requester: keyedHash('requester', knownDevice ? nonce : networkOf(address)),
    knownDevice,
  };
}
