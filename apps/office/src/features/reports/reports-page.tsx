import { REPORT_STATUSES, type Report } from '@carpool/contract/carpool/schemas';
import { endpoints } from '@carpool/contract/endpoints';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { usePages } from '../../api/hooks';
import { formatAge, formatTime, nameOfPerson } from '../../i18n/format';
import { Board } from '../../ui/board';
import { ConfirmButton } from '../../ui/confirm-button';
import { Facts, Prose } from '../../ui/facts';
import { Caption, PersonLink } from '../../ui/links';
import { Page } from '../../ui/page';
import { Plate } from '../../ui/plate';
import { Queue } from '../../ui/queue';
import { useTabs } from '../../ui/use-tabs';
import { SuspensionButton } from '../users/parts';

function ReportView({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  const { id, trip, reported, reportsAgainst, resolvedAt } = report;
  return (
    <Board
      title={t(`reasons.${report.reason}`)}
      action={
        reportsAgainst > 1 && (
          <Plate paint="alarm">{t('repeated', { count: reportsAgainst })}</Plate>
        )
      }
    >
      <Facts
        facts={[
          [t(`reported.${report.reportedRole}`), <PersonLink person={reported} />],
          [t('reporter'), <PersonLink person={report.reporter} />],
          [
            t('trip'),
            <>
              {trip.fromLabel} → {trip.toLabel}
              <Caption>{formatTime(trip.departAt, trip.fromCountry)}</Caption>
            </>,
          ],
          [t('resolvedOn'), resolvedAt && formatTime(resolvedAt)],
          [t('note'), report.note],
        ]}
      />
      {report.details && <Prose>{report.details}</Prose>}
      <Group justify="flex-end" gap="sm">
        {reported && <SuspensionButton userId={reported.id} />}
        {!resolvedAt && (
          <ConfirmButton
            {...t('resolve', { returnObjects: true })}
            variant="filled"
            harmless
            note={{
              label: t('optionalNote'),
              maxLength: endpoints.resolveReport.body.shape.note.unwrap().unwrap().maxLength,
            }}
            action={(note) => api.resolveReport({ params: { id }, body: { note } })}
          />
        )}
      </Group>
    </Board>
  );
}

export function ReportsPage(): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const [status, tabs] = useTabs('status', REPORT_STATUSES, (option) => t(`tabs.${option}`));
  return (
    <Page title={t('common:sections.reports')} lead={t('lead')} actions={tabs}>
      <Queue
        pages={usePages('listReports', { status })}
        empty={t(`empty.${status}`)}
        summarise={({ reason, reported, createdAt }) => ({
          title: reported ? nameOfPerson(reported) : t('common:deletedAccount'),
          caption: `${t(`reasons.${reason}`)} · ${formatAge(createdAt)}`,
        })}
      >
        {(report) => <ReportView report={report} />}
      </Queue>
    </Page>
  );
}
