import type { ImportAction, ImportReport } from '@carpool/contract/imports/schemas';
import { toLngLat } from '@carpool/rules/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../ui/data-table';
import { Caption } from '../../ui/links';
import { Plate, type Paint } from '../../ui/plate';
import { formatPosition } from '../../ui/position-text';

const PAINTS: Record<ImportAction, Paint> = { added: 'lagoon', updated: 'sun', unchanged: 'plain' };

export function ProblemsTable({
  report: { problems, problemCount },
}: {
  report: ImportReport;
}): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <>
      <DataTable
        label={t('problem')}
        rows={problems}
        keyOf={(_problem, index) => index}
        columns={[
          { title: t('row'), cell: ({ row }) => row ?? t('wholeFile') },
          { title: t('column'), cell: ({ column }) => column },
          {
            title: t('problem'),
            cell: ({ code, value }) => (
              <>
                {t(`problems.${code}`)}
                {value && (
                  <Caption>{t(code === 'duplicate_row' ? 'seeRow' : 'found', { value })}</Caption>
                )}
              </>
            ),
          },
        ]}
      />
      {problemCount > problems.length && (
        <Caption>{t('firstOnly', { shown: problems.length, total: problemCount })}</Caption>
      )}
    </>
  );
}

export function RowsTable({ report: { rows, counts } }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation(['imports', 'places']);
  const total = counts.added + counts.updated + counts.unchanged;
  return (
    <>
      <DataTable
        label={t('readAs')}
        rows={rows}
        keyOf={(_row, index) => index}
        columns={[
          { title: t('row'), cell: ({ row }) => row },
          {
            title: t('readAs'),
            cell: ({ name, category, limitKmh }) => (
              <>
                {name}
                <Caption>
                  {category ? t(`places:categories.${category}`) : `${limitKmh} km/h`}
                </Caption>
              </>
            ),
          },
          {
            title: t('places:position.label'),
            wide: true,
            cell: (row) => formatPosition(toLngLat(row)),
          },
          {
            title: t('effect'),
            cell: ({ action }) => <Plate paint={PAINTS[action]}>{t(`planned.${action}`)}</Plate>,
          },
        ]}
      />
      {total > rows.length && <Caption>{t('firstOnly', { shown: rows.length, total })}</Caption>}
    </>
  );
}
