import { COUNTRIES, type Country } from '@carpool/rules/country';
import { DIAL_CODES, normalisePhone } from '@carpool/rules/phone';
import { Group, NativeSelect, TextInput } from '@mantine/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';

export interface TypedPhone {
  country: Country;
  number: string;
}

export const NO_PHONE: TypedPhone = { country: 'BJ', number: '' };

export const phoneOf = ({ number, country }: TypedPhone): string | null =>
  normalisePhone(number, country);

export const phoneProblem = (typed: TypedPhone): string | null =>
  phoneOf(typed) ? null : t(`phone.invalid.${typed.country}`);

interface Props {
  label: string;
  value?: TypedPhone;
  error?: ReactNode;
  onChange: (value: TypedPhone) => void;
  'data-path'?: string;
}

/** Eight digits fit either country, so the country is always chosen and never guessed. */
export function PhoneField({
  label,
  value = NO_PHONE,
  error,
  onChange,
  'data-path': path,
}: Props): ReactNode {
  return (
    <Group gap="xs" align="flex-start">
      <NativeSelect
        label={t('phone.country')}
        data={COUNTRIES.map((code) => ({
          value: code,
          label: `${t(`countries.${code}`)} ${DIAL_CODES[code]}`,
        }))}
        value={value.country}
        onChange={(event) => onChange({ ...value, country: event.currentTarget.value as Country })}
      />
      <TextInput
        type="tel"
        flex="1 1 9rem"
        label={label}
        data-path={path}
        error={error}
        value={value.number}
        onChange={(event) => onChange({ ...value, number: event.currentTarget.value })}
      />
    </Group>
  );
}
