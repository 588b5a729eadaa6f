import type { ReactNode } from 'react';
import { useReply } from '../api/hooks';
import { useToken } from '../api/token';
import { NotAdministrator, SignInPage } from '../features/sign-in/sign-in-page';
import { Failure, Loading } from '../ui/states';
import { Frame } from './frame';

function SignedIn(): ReactNode {
  const { data: me, error, refetch } = useReply('getMe', {});
  if (!me) return error ? <Failure error={error} onRetry={refetch} /> : <Loading />;
  return me.roles.includes('admin') ? <Frame me={me} /> : <NotAdministrator me={me} />;
}

/** Signing in happens in place, so that a link to any page still leads there afterwards. */
export function Gate(): ReactNode {
  const token = useToken();
  return token ? <SignedIn key={token} /> : <SignInPage />;
}
