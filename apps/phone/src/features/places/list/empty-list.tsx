import type { ReactNode } from 'react';
import { SkeletonCards } from '../../../ui/skeleton';
import { Failure, Notice } from '../../../ui/states';
import { placesCopy } from '../copies';
import type { ListRequest } from './use-request';
import { useT } from './words';

interface EmptyListProps {
  request: ListRequest;
  waiting: boolean;
  error: Error | null;
  onClear: () => void;
}

export function EmptyList({ request, waiting, error, onClear }: EmptyListProps): ReactNode {
  const t = useT();
  if (error) return <Failure error={error} onRetry={() => void placesCopy.sync()} />;
  if (waiting) return <SkeletonCards />;
  const { name, filter } = request;
  if (!name && !filter.service && !filter.available) {
    return <Notice icon="pin" title={t('emptyTitle')} body={t('emptyAll')} />;
  }
  return (
    <Notice
      icon="search"
      title={t('emptyTitle')}
      body={t(filter.available && !name ? 'emptyAvailable' : 'emptyFiltered')}
      action={{ label: t('clearFilters'), variant: 'secondary', onPress: onClear }}
    />
  );
}
