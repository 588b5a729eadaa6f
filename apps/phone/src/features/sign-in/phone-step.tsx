import { ApiError } from '@carpool/contract/errors';
import { COUNTRIES, type Country } from '@carpool/rules/country';
import { DIAL_CODES, formatPhone, normalisePhone } from '@carpool/rules/phone';
import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useCommon } from '../../i18n/words';
import { serverUrl } from '../../platform/server-address';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { follow } from '../../ui/toast';
import { useAttempt } from './attempt';
import { sendFailureText, useRequestCode } from './queries';
import { SampleAccounts } from './sample-accounts';
import { Step } from './step';
import { useCooldown } from './use-cooldown';
import { useT } from './words';

const PATTERNS: Record<Country, string> = { BJ: '01 XX XX XX XX', TG: 'XX XX XX XX' };

/** A full number, split between the picker and the field. */
function split(phone: string): { country: Country; typed: string } {
  const country = phone.startsWith(DIAL_CODES.TG) ? 'TG' : 'BJ';
  return { country, typed: formatPhone(phone).replace(`${DIAL_CODES[country]} `, '') };
}

const blank = (): ReturnType<typeof split> => ({
  country: getLocales()[0]?.regionCode === 'TG' ? 'TG' : 'BJ',
  typed: '',
});

export function PhoneStep({ onSent }: { onSent: () => void }): ReactNode {
  const t = useT();
  const common = useCommon();
  const { attempt } = useAttempt();
  const [{ country, typed }, setEntry] = useState(() => (attempt ? split(attempt.phone) : blank()));
  const [refused, setRefused] = useState(false);
  const request = useRequestCode();
  const phone = normalisePhone(typed, country);
  const cooldown = useCooldown(phone);

  function change(entry: ReturnType<typeof split>): void {
    setEntry(entry);
    setRefused(false);
    if (request.isError) request.reset();
  }
  function send(to: string | null): void {
    setRefused(!to);
    if (!to || request.isPending) return;
    setEntry(split(to));
    request.mutate(to, { onSuccess: onSent });
  }

  const failure = request.error ? sendFailureText(request.error) : undefined;
  const unreachable = request.error instanceof ApiError && request.error.code === 'not_on_whatsapp';
  return (
    <Step
      icon="chat"
      title={t('phoneTitle')}
      body={t('phoneBody')}
      action={
        <Button
          label={cooldown ?? t('send')}
          disabled={!!cooldown}
          busy={request.isPending}
          onPress={() => send(phone)}
        />
      }
    >
      <Segmented
        label={t('country')}
        options={COUNTRIES.map((value) => ({
          value,
          label: `${common(value)} ${DIAL_CODES[value]}`,
        }))}
        value={country}
        onChange={(chosen) => change({ country: chosen, typed })}
      />
      <Field
        label={t('phone')}
        before={
          <Text variant="title" style={{ paddingLeft: space.md }}>
            {DIAL_CODES[country]}
          </Text>
        }
        placeholder={PATTERNS[country]}
        inputMode="tel"
        autoComplete="tel-national"
        enterKeyHint="send"
        maxLength={40}
        value={typed}
        onChangeText={(text) => change({ country, typed: text })}
        onSubmitEditing={() => cooldown || send(phone)}
        error={refused ? t(`invalid${country}`) : failure}
      />
      {attempt?.phone === phone && !unreachable && (
        <Button variant="secondary" compact label={t('haveCode')} onPress={onSent} />
      )}
      <Button
        variant="link"
        icon="lock"
        label={t('privacy')}
        onPress={() => follow(`${serverUrl}/privacy`)}
      />
      <SampleAccounts onChoose={send} />
    </Step>
  );
}
