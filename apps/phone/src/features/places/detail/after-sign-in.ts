import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSession } from '../../../api/session';
import { ensureSignedIn } from '../../sign-in/parts';

/** Runs an action at once or, for a guest, on coming back from Sign-in with an account. */
export function useAfterSignIn(action: () => void): () => void {
  const waiting = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (useSession.getState().user?.displayName) waiting.current?.();
      waiting.current = undefined;
    }, []),
  );
  return () => {
    if (ensureSignedIn()) action();
    else waiting.current = action;
  };
}
