import type { Tx } from '../../platform/store';
import { endSessions } from './sessions';
import { unlockSignIn } from './sign-in-records';

export { ACCOUNT_RETENTION_DAYS } from './retention';
export {
  authenticate,
  endSessions,
  sessionsEnded,
  survivingSessions,
  type Session,
} from './sessions';
export { unlockSignIn } from './sign-in-records';
export {
  accountChanged,
  announceAccountChange,
  ensureUser,
  getUser,
  makeAdmin,
  rolesColumn,
} from './users';

/** The last step of deleting an account. Foreign keys take with it whatever is left. */
export async function eraseUser(tx: Tx, userId: string): Promise<void> {
  await endSessions(tx, userId);
  const user = await tx.db
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('phone')
    .executeTakeFirst();
  if (user) await unlockSignIn(tx.db, user.phone);
}
