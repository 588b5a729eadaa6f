import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useOnline } from '../api/online';

export interface PendingProps {
  /** The download failed, as it does offline. It is tried again when the connection returns. */
  failed: boolean;
  retry: () => void;
}

/**
 * A component that is fetched when first shown. Unlike `React.lazy`, it survives a failed
 * download. Nothing is drawn meanwhile unless `Pending` is given.
 */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Pending?: ComponentType<PendingProps>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  return function LazyPart(props): ReactNode {
    const [Part, setPart] = useState(() => loaded);
    const [failed, setFailed] = useState(false);
    const [tries, setTries] = useState(0);
    const online = useOnline();
    useEffect(() => {
      if (Part) return;
      load().then(
        (component) => setPart(() => (loaded = component)),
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
