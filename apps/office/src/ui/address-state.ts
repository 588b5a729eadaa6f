import { useSearchParams } from 'react-router';

/** A filter kept in the address, so that Back and a reload return to the same list. */
export function useAddressText(name: string): [string, (value: string) => void] {
  const [params, setParams] = useSearchParams();
  function set(value: string): void {
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true, preventScrollReset: true, flushSync: true });
  }
  return [params.get(name) ?? '', set];
}
