import { REPORT_REASONS, reportInput, type ReportInput } from '@carpool/contract/carpool/inputs';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { api } from '../../api/client';
import { Chip } from '../../ui/chip';
import { ErrorText } from '../../ui/field';
import { FormField, useSchemaForm } from '../../ui/form';
import { FormScreen } from '../../ui/form-screen';
import type { ScreenProps } from '../../ui/navigation';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { ensureSignedIn } from '../sign-in/parts';
import { useTripWords } from './shared-words';
import { useT } from './words';

const complaint = reportInput.pick({ reason: true, details: true });

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { noShow, ...subject } = route.params;
  const t = useT();
  const shared = useTripWords();
  const { control, handleSubmit, formState } = useSchemaForm(complaint, { details: '' });
  const reason = useController({ control, name: 'reason' });
  const report = useMutation({ mutationFn: (body: ReportInput) => api.createReport({ body }) });
  return (
    <FormScreen
      title={shared('report')}
      submitLabel={t('send')}
      saving={report}
      dirty={!!formState.dirtyFields.details}
      onSubmit={handleSubmit(
        (fields) => ensureSignedIn() && report.mutate({ ...subject, ...fields }),
      )}
      onSaved={() => {
        toast.done(t('reported'));
        navigation.goBack();
      }}
    >
      <Text variant="title">{t('whatHappened')}</Text>
      <Stack gap="xs" align="flex-start" role="radiogroup" aria-label={t('whatHappened')}>
        {REPORT_REASONS.filter((each) => noShow || each !== 'no_show').map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(each)}
            selected={each === reason.field.value}
            onPress={() => reason.field.onChange(each)}
          />
        ))}
      </Stack>
      <ErrorText>{reason.fieldState.error && t('missingReason')}</ErrorText>
      <FormField
        multiline
        control={control}
        name="details"
        label={t('details')}
        hint={t('detailsHint')}
      />
    </FormScreen>
  );
}
