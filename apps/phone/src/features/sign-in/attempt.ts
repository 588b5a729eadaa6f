import { secureStorage } from '../../platform/secure-storage';
import { createSettings } from '../../platform/settings';

/** The latest code asked for on this phone. */
export interface Attempt {
  phone: string;
  /** Missing when the server's reply was lost, though the message may have gone. */
  requestId?: string;
  resendAtMs: number;
  expiresAtMs: number;
  wrongGuesses: number;
}

/** Stored, because a cheap phone often closes this app while its owner reads the code in WhatsApp. */
export const useAttempt = createSettings<{ attempt: Attempt | null }>({
  name: 'sign-in',
  version: 1,
  defaults: { attempt: null },
  storage: secureStorage,
});

export function changeAttempt(changes: Partial<Attempt>): void {
  useAttempt.setState(({ attempt }) => ({ attempt: attempt && { ...attempt, ...changes } }));
}
