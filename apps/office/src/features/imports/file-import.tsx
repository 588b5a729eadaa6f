import type { ImportKind } from '@carpool/contract/imports/endpoints';
import { MAX_IMPORT_BYTES } from '@carpool/contract/imports/schemas';
import { Button, FileButton, Group, Text } from '@mantine/core';
import { IconUpload } from '@tabler/icons-react';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, FILE_TIMEOUT_MS } from '../../api/client';
import { withinSize } from '../../api/file-size';
import { Board } from '../../ui/board';
import { Figures } from '../../ui/facts';
import { Caption } from '../../ui/links';
import { Notice } from '../../ui/plate';
import { Refusal } from '../../ui/states';
import { ProblemsTable, RowsTable } from './report-tables';

const ACCEPTED: Record<ImportKind, string> = {
  places: '.csv,.tsv,.txt,.xlsx,.geojson,.json',
  zones: '.geojson,.json',
};

export function FileImport({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation('imports');
  const forgetFile = useRef<() => void>(null);
  const request = { params: { kind }, timeoutMs: FILE_TIMEOUT_MS };
  const preview = useMutation({
    async mutationFn(chosen: File) {
      // A copy, so that what is imported is what was previewed even if the file is saved again.
      const file = new File(
        [await withinSize(chosen, MAX_IMPORT_BYTES).arrayBuffer()],
        chosen.name,
      );
      return { file, report: await api.previewImport({ ...request, file }) };
    },
  });
  const apply = useMutation({ mutationFn: (file: File) => api.importFile({ ...request, file }) });

  function choose(file: File | null): void {
    if (!file) return;
    apply.reset();
    preview.mutate(file);
    // Lets the same file be chosen again once it has been corrected.
    forgetFile.current?.();
  }

  const file = preview.data?.file;
  const report = apply.data ?? preview.data?.report;
  const changes = report ? report.counts.added + report.counts.updated : 0;
  const stage = apply.isSuccess ? 'done' : 'planned';

  return (
    <>
      <Board title={t(`${kind}.title`)}>
        <Text size="sm">{t(`${kind}.format`)}</Text>
        <Group gap="sm">
          <FileButton accept={ACCEPTED[kind]} resetRef={forgetFile} onChange={choose}>
            {(opener) => (
              <Button
                {...opener}
                variant={report ? 'default' : 'filled'}
                leftSection={<IconUpload size={18} />}
                loading={preview.isPending}
                disabled={apply.isPending}
              >
                {t('choose')}
              </Button>
            )}
          </FileButton>
          <Caption>{t('limits', { megabytes: MAX_IMPORT_BYTES / 2 ** 20 })}</Caption>
        </Group>
        <Refusal error={preview.error} />
      </Board>
      {file && report && (
        <Board title={file.name}>
          {report.problemCount > 0 ? (
            <>
              <Notice paint="alarm">{t('refused', { count: report.problemCount })}</Notice>
              <ProblemsTable report={report} />
            </>
          ) : (
            <>
              <Notice paint={apply.isSuccess ? 'lagoon' : 'sun'}>
                {t(apply.isSuccess ? 'imported' : changes > 0 ? 'previewed' : 'nothingNew')}
              </Notice>
              <Group justify="space-between">
                <Figures
                  figures={[
                    [t(`${stage}.added`), report.counts.added],
                    [t(`${stage}.updated`), report.counts.updated],
                    [t(`${stage}.unchanged`), report.counts.unchanged],
                  ]}
                />
                {!apply.isSuccess && changes > 0 && (
                  <Button loading={apply.isPending} onClick={() => apply.mutate(file)}>
                    {t('apply', { count: changes })}
                  </Button>
                )}
              </Group>
              <Refusal error={apply.error} />
            </>
          )}
          {!!report.kept && <Notice paint="plain">{t('kept', { count: report.kept })}</Notice>}
          {report.ignoredColumns.length > 0 && (
            <Notice paint="plain">
              {t('ignored', { columns: report.ignoredColumns.join(', ') })}
            </Notice>
          )}
          {report.problemCount === 0 && !apply.isSuccess && <RowsTable report={report} />}
        </Board>
      )}
    </>
  );
}
