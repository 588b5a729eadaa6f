import { Button, Group, Modal } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';

interface Props {
  opened: boolean;
  onStay: () => void;
  onLeave: () => void;
}

export function UnsavedQuestion({ opened, onStay, onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal opened={opened} onClose={onStay} title={t('unsaved.question')}>
      <Group justify="flex-end" gap="sm">
        <Button variant="default" onClick={onStay}>
          {t('unsaved.stay')}
        </Button>
        <Button variant="danger" onClick={onLeave}>
          {t('unsaved.leave')}
        </Button>
      </Group>
    </Modal>
  );
}

/** Asks before leaving a page on which something typed has not been saved. */
export function UnsavedGuard({ isDirty }: { isDirty: () => boolean }): ReactNode {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && isDirty(),
  );
  useWindowEvent('beforeunload', (event) => {
    if (isDirty()) event.preventDefault();
  });
  return (
    <UnsavedQuestion
      opened={blocker.state === 'blocked'}
      onStay={() => blocker.reset?.()}
      onLeave={() => blocker.proceed?.()}
    />
  );
}
