import { MESSAGE_STATUSES } from '@carpool/contract/office/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../../api/hooks';
import { formatAge, nameOfPerson } from '../../i18n/format';
import { Page } from '../../ui/page';
import { Plate } from '../../ui/plate';
import { Queue } from '../../ui/queue';
import { useTabs } from '../../ui/use-tabs';
import { MessageView } from './message-view';

export function MessagesPage(): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const [status, tabs] = useTabs('status', MESSAGE_STATUSES, (option) => t(`tabs.${option}`));
  return (
    <Page title={t('common:sections.messages')} lead={t('lead')} actions={tabs}>
      <Queue
        pages={usePages('listMessages', { status })}
        empty={t(`empty.${status}`)}
        prompt={t('choose')}
        summarise={({ subject, sender, createdAt, readAt }) => ({
          title: subject,
          caption: `${sender ? nameOfPerson(sender) : t('guest')} · ${formatAge(createdAt)}`,
          mark: !readAt && <Plate paint="sun">{t('unread')}</Plate>,
        })}
      >
        {(message) => <MessageView message={message} />}
      </Queue>
    </Page>
  );
}
