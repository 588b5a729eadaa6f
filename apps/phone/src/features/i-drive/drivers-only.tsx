import type { ReactNode } from 'react';
import { useUser } from '../../api/session';
import { Screen } from '../../ui/screen';
import { SignedInOnly } from '../sign-in/parts';
import { useT } from './words';

/** Keeps a guest out of a driver's screen, and says what signing in would bring. */
export function DriversOnly({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  if (useUser()?.displayName) return children;
  return (
    <Screen title={t('iDrive')}>
      <SignedInOnly icon="wheel" title={t('pitch')} body={t('pitchBody')}>
        {null}
      </SignedInOnly>
    </Screen>
  );
}
