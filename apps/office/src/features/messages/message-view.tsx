import type { ContactMessage } from '@carpool/contract/office/schemas';
import { Button, Group } from '@mantine/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { formatTime } from '../../i18n/format';
import { Board } from '../../ui/board';
import { Facts, Prose } from '../../ui/facts';
import { PersonLink } from '../../ui/links';
import { useAction } from '../../ui/use-action';
import { replyLinks } from './reply-links';

export function MessageView({ message }: { message: ContactMessage }): ReactNode {
  const { t } = useTranslation('messages');
  const { id, sender, readAt, handledAt } = message;
  const { mutate: markRead } = useAction(() => api.readMessage({ params: { id } }));
  const move = handledAt ? 'reopenMessage' : 'handleMessage';
  const file = useAction(() => api[move]({ params: { id } }), t(`${move}.done`));

  useEffect(() => {
    if (!readAt) markRead();
  }, [readAt, markRead]);

  return (
    <Board title={message.subject}>
      <Facts
        facts={[
          [t('from'), sender ? <PersonLink person={sender} /> : t('guest')],
          [t('replyTo'), message.replyTo],
          [t('receivedOn'), formatTime(message.createdAt)],
          [t('handledOn'), handledAt && formatTime(handledAt)],
        ]}
      />
      <Prose>{message.body}</Prose>
      <Group justify="flex-end" gap="sm">
        {replyLinks(message).map(({ by, to, href }) => (
          <Button
            key={href}
            component="a"
            href={href}
            target="_blank"
            rel="noreferrer"
            variant="default"
          >
            {t(`reply.${by}`, { to })}
          </Button>
        ))}
        <Button loading={file.isPending} onClick={() => file.mutate()}>
          {t(`${move}.label`)}
        </Button>
      </Group>
    </Board>
  );
}
