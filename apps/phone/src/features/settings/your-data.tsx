import type { ReactNode } from 'react';
import { useUser } from '../../api/session';
import { serverUrl } from '../../platform/server-address';
import { Board } from '../../ui/board';
import { confirm } from '../../ui/confirm';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Rule } from '../../ui/stack';
import { follow } from '../../ui/toast';
import { signOut, useDeleteAccount } from './queries';
import { useT } from './words';

export function YourData(): ReactNode {
  const t = useT();
  const user = useUser();
  const deletion = useDeleteAccount();

  async function askToSignOut(): Promise<void> {
    if (
      await confirm({
        title: t('signOutTitle'),
        body: t('signOutBody'),
        confirmLabel: t('signOut'),
      })
    )
      signOut();
  }
  async function askToDelete(): Promise<void> {
    const question = {
      title: t('deleteTitle'),
      body: t('deleteBody'),
      confirmLabel: t('deleteConfirm'),
    };
    if (await confirm({ ...question, destructive: true })) deletion.mutate();
  }

  return (
    <Section title={t('yourData')}>
      <Board flush>
        <Row
          icon="lock"
          role="link"
          title={t('privacy')}
          after={<Icon name="external" size={18} color="textMuted" />}
          onPress={() => follow(`${serverUrl}/privacy`)}
        />
        {user && (
          <>
            <Rule />
            <Row
              icon="signOut"
              title={t('signOut')}
              after={null}
              onPress={() => void askToSignOut()}
            />
            <Rule />
            <Row
              icon="trash"
              color="danger"
              title={t('delete')}
              after={null}
              disabled={deletion.isPending}
              onPress={() => void askToDelete()}
            />
          </>
        )}
      </Board>
    </Section>
  );
}
