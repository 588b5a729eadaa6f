import { useRef } from 'react';
import { newId } from '../platform/ids';

type KeyedHeaders = { 'idempotency-key': string };

/**
 * Gives the same Idempotency-Key for as long as the same thing is asked, so that trying again
 * after a lost reply cannot do it twice. Use it in a form that goes away once it has succeeded.
 */
export function useIntentKey(): (intent: unknown) => KeyedHeaders {
  const keys = useRef(new Map<string, string>());
  return (intent) => {
    const asked = JSON.stringify(intent);
    const key = keys.current.get(asked) ?? newId();
    keys.current.set(asked, key);
    return { 'idempotency-key': key };
  };
}
