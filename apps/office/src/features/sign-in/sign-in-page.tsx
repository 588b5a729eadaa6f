import type { User } from '@carpool/contract/accounts/schemas';
import { formatPhone } from '@carpool/rules/phone';
import { Box, Code, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Brand } from '../../ui/brand';
import { Preferences } from '../../ui/preferences';
import { CodeForm } from './code-form';
import { PhoneForm } from './phone-form';
import type { SentCode } from './queries';
import { SignOutButton } from './sign-out-button';

function Doorway({ title, children }: { title: string; children: ReactNode }): ReactNode {
  useDocumentTitle(`${title} · En Route`);
  return (
    <Stack component="main" mih="100dvh" justify="center" align="center" p="md">
      <Box className="board" w="100%" maw="26rem" style={{ overflow: 'clip' }}>
        <Box data-paint="coral" p="md" style={{ borderBottom: 'inherit' }}>
          <Brand />
        </Box>
        <Stack p="md">
          <Title className="sign">{title}</Title>
          {children}
        </Stack>
      </Box>
      <Preferences />
    </Stack>
  );
}

export function SignInPage(): ReactNode {
  const { t } = useTranslation('signIn');
  const [sent, setSent] = useState<SentCode>();
  return (
    <Doorway title={t('title')}>
      {sent ? (
        <CodeForm key={sent.requestId} sent={sent} onSent={setSent} />
      ) : (
        <PhoneForm onSent={setSent} />
      )}
    </Doorway>
  );
}

export function NotAdministrator({ me }: { me: User }): ReactNode {
  const { t } = useTranslation('signIn');
  return (
    <Doorway title={t('refused.title')}>
      <Text size="sm">{t('refused.body', { phone: formatPhone(me.phone) })}</Text>
      <Code fz="xs" p="xs">
        carpool admin add {me.phone}
      </Code>
      <SignOutButton />
    </Doorway>
  );
}
