import { useEffect, useState, type ReactNode } from 'react';
import { useUser } from '../../api/session';
import type { ScreenProps } from '../../ui/navigation';
import { useAttempt } from './attempt';
import { CodeStep } from './code-step';
import { NameStep } from './name-step';
import { PhoneStep } from './phone-step';

/** Number, code, then a name the first time. It closes itself, back onto what needed an account. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const user = useUser();
  const { attempt } = useAttempt();
  const [awaitingCode, setAwaitingCode] = useState(
    () => !!attempt?.requestId && attempt.expiresAtMs > Date.now(),
  );
  const done = !!user?.displayName;
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  if (done) return null;
  if (user) return <NameStep />;
  if (attempt && awaitingCode)
    return <CodeStep attempt={attempt} onChangeNumber={() => setAwaitingCode(false)} />;
  return <PhoneStep onSent={() => setAwaitingCode(true)} />;
}
