import { Button, Skeleton, Stack, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../api/hooks';
import { explainError } from '../i18n/format';
import { Notice } from './plate';

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack role="status" aria-label={t('loading')} gap="sm" p="md">
      {['70%', '90%', '55%'].map((width) => (
        <Skeleton key={width} h={20} w={width} />
      ))}
    </Stack>
  );
}

export function Empty({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text c="dimmed" size="sm" ta="center" px="md" py="lg">
      {children}
    </Text>
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack role="alert" align="center" gap="sm" p="lg">
      <Text c="var(--danger)" fw={700} size="sm" ta="center">
        {explainError(error)}
      </Text>
      <Button variant="default" onClick={() => void onRetry()}>
        {t('retry')}
      </Button>
    </Stack>
  );
}

/** Why a form was not saved. What was typed stays in place. */
export const Refusal = ({ error }: { error: Error | null }): ReactNode =>
  error && <Notice paint="alarm">{explainError(error)}</Notice>;

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A failed refresh leaves the last reply on screen, so that a form on it keeps its text. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  return (
    <>
      {query.error && <Failure error={query.error} onRetry={query.refetch} />}
      {query.data === undefined ? !query.error && <Loading /> : children(query.data)}
    </>
  );
}

export function ShowMore({ pages }: { pages: Pages<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!pages.hasNextPage) return null;
  return (
    <Button
      variant="subtle"
      m={4}
      loading={pages.isFetchingNextPage}
      onClick={() => void pages.fetchNextPage()}
    >
      {t('showMore')}
    </Button>
  );
}
