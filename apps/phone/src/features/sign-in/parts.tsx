import type { ReactNode } from 'react';
import { useSession, useUser } from '../../api/session';
import { useCommon } from '../../i18n/words';
import { navigationRef } from '../../ui/navigation';
import { Notice, type NoticeProps } from '../../ui/states';

/**
 * True for a signed-in user. Otherwise it opens Sign-in over the current screen, which stays as
 * it is, input included, and comes back once they are in: `if (!ensureSignedIn()) return;`
 */
export function ensureSignedIn(): boolean {
  if (useSession.getState().user?.displayName) return true;
  navigationRef.navigate('SignIn');
  return false;
}

/** Shows its children to a signed-in user, and to a guest what signing in would bring. */
export function SignedInOnly({
  children,
  ...notice
}: Omit<NoticeProps, 'action'> & { children: ReactNode }): ReactNode {
  const t = useCommon();
  if (useUser()?.displayName) return children;
  return <Notice {...notice} action={{ label: t('signIn'), onPress: ensureSignedIn }} />;
}
