import type { User } from '@carpool/contract/accounts/schemas';
import { secureStorage } from '../platform/secure-storage';
import { createSettings } from '../platform/settings';

interface Session {
  token: string | null;
  user: User | null;
  /** Outlives sign-out: it tells the server that this device has signed in before. */
  deviceKey?: string;
  /** Tokens of sessions that ended here, until the server has been told. */
  abandoned: string[];
}

export const useSession = createSettings<Session>({
  name: 'session',
  version: 1,
  defaults: { token: null, user: null, abandoned: [] },
  storage: secureStorage,
});

/** The signed-in user, or null for a guest. */
export const useUser = (): User | null => useSession((session) => session.user);

export const currentToken = (): string | null => useSession.getState().token;

export const endSession = (): void => useSession.setState({ token: null, user: null });

/** Ends the session here at once, and on the server as soon as it can be reached. */
export const abandonSession = (): void =>
  useSession.setState(({ token, abandoned }) => ({
    token: null,
    user: null,
    abandoned: token ? [...abandoned, token] : abandoned,
  }));

export const updateUser = (user: User): void => useSession.setState({ user });

/** Calls back when a signed-in user's session ends, whatever ended it: erase what was theirs. */
export function onSignOut(listener: () => void): () => void {
  return useSession.subscribe(({ user }, before) => {
    if (before.user && before.user.id !== user?.id) listener();
  });
}
