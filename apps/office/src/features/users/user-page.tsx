import type { AccountDetail } from '@carpool/contract/office/schemas';
import { formatPhone } from '@carpool/rules/phone';
import { Anchor, Button, SimpleGrid, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { api } from '../../api/client';
import { useReply } from '../../api/hooks';
import { formatNumber, formatTime, nameOfPerson } from '../../i18n/format';
import { Board } from '../../ui/board';
import { Facts, Figures } from '../../ui/facts';
import { Page } from '../../ui/page';
import { Loaded } from '../../ui/states';
import { useAction } from '../../ui/use-action';
import { HistoryOf } from '../audit/parts';
import { DocumentsOf } from '../documents/parts';
import { StationsOf } from '../managers/parts';
import { SuspensionButton } from './parts';
import { Standing } from './standing';

function AccountView({ account }: { account: AccountDetail }): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  const { id, phone, suspendedAt, ratingAvg, ratingCount, wrongCodes } = account;
  const unlock = useAction(() => api.unlockUser({ params: { id } }), t('unlock.done'));
  return (
    <Page
      title={nameOfPerson(account)}
      lead={<Standing account={account} />}
      parent={{ to: '/users', label: t('common:sections.users') }}
      actions={<SuspensionButton userId={id} />}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <Board title={t('account')}>
          <Facts
            facts={[
              [t('phone'), <Anchor href={`tel:${phone}`}>{formatPhone(phone)}</Anchor>],
              [t('joined'), formatTime(account.createdAt)],
              [t('suspendedOn'), suspendedAt && formatTime(suspendedAt)],
              [
                t('rating'),
                ratingAvg !== null &&
                  t('ratingOf', { average: formatNumber(ratingAvg), count: ratingCount }),
              ],
            ]}
          />
          <Figures
            figures={[
              [t('trips'), account.trips],
              [t('bookings'), account.bookings],
              [t('reportsAgainst'), account.reportsAgainst],
            ]}
          />
        </Board>
        <Board title={t('unlock.title')}>
          <Text size="sm">
            {wrongCodes > 0 && <b>{t('unlock.wrongCodes', { count: wrongCodes })} </b>}
            {t('unlock.explanation')}
          </Text>
          <Button
            variant="default"
            w="fit-content"
            loading={unlock.isPending}
            onClick={() => unlock.mutate()}
          >
            {t('unlock.label')}
          </Button>
        </Board>
      </SimpleGrid>
      {account.roles.includes('manager') && <StationsOf userId={id} />}
      <Title order={2}>{t('common:sections.documents')}</Title>
      <DocumentsOf userId={id} />
      <HistoryOf subjectId={id} />
    </Page>
  );
}

export function UserPage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded query={useReply('getUser', { params: { id } })}>
      {(account) => <AccountView key={id} account={account} />}
    </Loaded>
  );
}
