import type { Person } from '@carpool/contract/office/schemas';
import { formatPhone } from '@carpool/rules/phone';
import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { nameOfPerson } from '../i18n/format';

export const PageLink = ({ to, children }: { to: string; children: ReactNode }): ReactNode => (
  <Anchor component={Link} to={to} fw={700} style={{ overflowWrap: 'anywhere' }}>
    {children}
  </Anchor>
);

/** A second line under a name. */
export const Caption = ({ children }: { children: ReactNode }): ReactNode => (
  <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
    {children}
  </Text>
);

export function PersonLink({ person }: { person: Person | null }): ReactNode {
  const { t } = useTranslation();
  if (!person) return t('deletedAccount');
  return (
    <div>
      <PageLink to={`/users/${person.id}`}>{nameOfPerson(person)}</PageLink>
      <Caption>{person.displayName ? formatPhone(person.phone) : t('noNameYet')}</Caption>
    </div>
  );
}
