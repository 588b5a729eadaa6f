import { IMPORT_KINDS } from '@carpool/contract/imports/endpoints';
import { Button, Text } from '@mantine/core';
import { IconDownload } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, FILE_TIMEOUT_MS } from '../../api/client';
import { currentLanguage } from '../../i18n/i18n';
import { Board } from '../../ui/board';
import { Page } from '../../ui/page';
import { useAction } from '../../ui/use-action';
import { useTabs } from '../../ui/use-tabs';
import { FileImport } from './file-import';

/** The request carries a token, so a plain link could not make it. */
async function downloadPlaces(fileName: string): Promise<void> {
  const csv = await api.exportPlaces({
    query: { language: currentLanguage() },
    timeoutMs: FILE_TIMEOUT_MS,
  });
  const href = URL.createObjectURL(csv);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export function ImportPage(): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const [kind, tabs] = useTabs('kind', IMPORT_KINDS, (option) => t(`common:sections.${option}`));
  const download = useAction(downloadPlaces);
  return (
    <Page title={t('common:sections.imports')} lead={t('lead')} actions={tabs}>
      <FileImport key={kind} kind={kind} />
      {kind === 'places' && (
        <Board title={t('export.title')}>
          <Text size="sm">{t('export.explanation')}</Text>
          <Button
            variant="default"
            w="fit-content"
            leftSection={<IconDownload size={18} />}
            loading={download.isPending}
            onClick={() => download.mutate(t('export.fileName'))}
          >
            {t('export.label')}
          </Button>
        </Board>
      )}
    </Page>
  );
}
