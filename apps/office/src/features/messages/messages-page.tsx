import { MESSAGE_STATUSES } from '@carpool/contract/office/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../../api/hooks';
import { formatAge, nameOfPerson } from '../../i18n/format';
import { useAddressChoice } from '../../ui/address-state';
import { Choice } from '../../ui/choice';
import { Page } from '../../ui/page';
import { Plate } from '../../ui/plate';
import { Queue } from '../../ui/queue';
import { MessageView } from './message-view';

export function MessagesPage(): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const [status, setStatus] = useAddressChoice('status', MESSAGE_STATUSES);
  return (
    <Page
      title={t('common:sections.messages')}
      lead={t('lead')}
      actions={
        <Choice
          label={t('common:show')}
          options={MESSAGE_STATUSES}
          labelOf={(option) => t(`tabs.${option}`)}
          value={status}
          onChange={setStatus}
        />
      }
    >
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
