import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useOnline } from '../api/online';

export interface PendingProps {
  /** The download failed, as it does offline. It is tried again when the connection returns. */
  failed: boolean;
  retry: () => void;
}

type Load<Props> = () => Promise<ComponentType<Props>>;

const arrived = new WeakMap<object, unknown>();

async function fetchPart<Props>(load: Load<Props>): Promise<ComponentType<Props>> {
  const component = await load();
  arrived.set(load, component);
  return component;
}

/** Fetches a part early, so that it opens with no stand-in. If this fails it is fetched when shown. */
export function preload<Props>(load: Load<Props>): void {
  fetchPart(load).catch(() => undefined);
}

/**
 * A component that is fetched when first shown. Unlike `React.lazy`, it survives a failed
 * download. Nothing is drawn meanwhile unless `Pending` is given.
 */
export function lazyPart<Props extends object>(
  load: Load<Props>,
  Pending?: ComponentType<PendingProps>,
): ComponentType<Props> {
  return function LazyPart(props): ReactNode {
    const [Part, setPart] = useState(() => arrived.get(load) as ComponentType<Props> | undefined);
    const [failed, setFailed] = useState(false);
    const [tries, setTries] = useState(0);
    const online = useOnline();
    useEffect(() => {
      if (Part) return;
      fetchPart(load).then(
        (component) => setPart(() => component),
        (error: unknown) => {
          console.warn('Could not load part of the app', error);
          setFailed(true);
        },
      );
    }, [Part, online, tries]);
    function retry(): void {
      setFailed(false);
      setTries(tries + 1);
    }
    return Part ? <Part {...props} /> : Pending && <Pending failed={failed} retry={retry} />;
  };
}
