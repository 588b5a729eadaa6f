import type { AuditEntry, AuditSubject } from '@carpool/contract/office/schemas';
import { Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../../api/hooks';
import { formatTime, nameOfPerson } from '../../i18n/format';
import { PagedTable } from '../../ui/data-table';
import { Caption, PageLink } from '../../ui/links';
import { Plate } from '../../ui/plate';
import { describeAction, describeDetails } from './wording';

function Subject({ kind, id, name }: AuditSubject): ReactNode {
  if (kind === 'place' || kind === 'user')
    return <PageLink to={`/${kind}s/${id}`}>{name}</PageLink>;
  return <span>{name}</span>;
}

export function AuditTable({
  pages,
  label,
}: {
  pages: Pages<AuditEntry>;
  label: string;
}): ReactNode {
  const { t } = useTranslation('audit');
  const authorOf = ({ admin }: AuditEntry): string => (admin ? nameOfPerson(admin) : t('noAuthor'));
  return (
    <PagedTable
      label={label}
      pages={pages}
      empty={t('empty')}
      keyOf={({ id }) => id}
      columns={[
        {
          title: t('when'),
          wide: true,
          cell: ({ createdAt }) => (
            <span style={{ whiteSpace: 'nowrap' }}>{formatTime(createdAt)}</span>
          ),
        },
        { title: t('who'), wide: true, cell: authorOf },
        {
          title: t('what'),
          cell: (entry) => (
            <>
              <Group style={{ gap: '0 0.5rem' }}>
                {describeAction(entry.action)}
                {entry.subjects.map((subject) => (
                  <Subject key={subject.id} {...subject} />
                ))}
                {!entry.confirmed && <Plate paint="sun">{t('unconfirmed')}</Plate>}
              </Group>
              <Caption>{describeDetails(entry.details)}</Caption>
              <Box hiddenFrom="sm">
                <Caption>
                  {authorOf(entry)} · {formatTime(entry.createdAt)}
                </Caption>
              </Box>
            </>
          ),
        },
      ]}
    />
  );
}
