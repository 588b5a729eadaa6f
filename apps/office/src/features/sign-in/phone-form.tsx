import { Button, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceInfo } from '../../api/hooks';
import { NO_PHONE, PhoneField, phoneOf, phoneProblem } from '../../ui/phone-field';
import { Refusal } from '../../ui/states';
import { useRequestCode, type SentCode } from './queries';

export function PhoneForm({ onSent }: { onSent: (sent: SentCode) => void }): ReactNode {
  const { t } = useTranslation('signIn');
  const request = useRequestCode(onSent);
  const form = useForm({
    initialValues: { phone: NO_PHONE },
    validate: ({ phone }) => ({ phone: phoneProblem(phone) }),
  });
  const sample = useServiceInfo().data?.sampleAccounts.find(({ role }) => role === 'admin');

  return (
    <form onSubmit={form.onSubmit(({ phone }) => request.mutate(phoneOf(phone) ?? ''))}>
      <Stack>
        <Text size="sm">{t('lead')}</Text>
        <PhoneField label={t('phone')} {...form.getInputProps('phone')} />
        <Refusal error={request.error} />
        <Button type="submit" size="md" loading={request.isPending}>
          {t('sendCode')}
        </Button>
        {sample && (
          <Button
            variant="default"
            disabled={request.isPending}
            onClick={() => request.mutate(sample.phone)}
          >
            {t('useSample')}
          </Button>
        )}
      </Stack>
    </form>
  );
}
