import type { ReactNode } from 'react';
import { Screen } from './screen';
import { SkeletonCards } from './skeleton';
import { Failure } from './states';

interface AwaitedScreenProps {
  title: string;
  query: { error: unknown; refetch: () => unknown };
}

/** Stands for a form until the answer that it starts from has come. */
export function AwaitedScreen({ title, query: { error, refetch } }: AwaitedScreenProps): ReactNode {
  return (
    <Screen title={title}>
      {error ? <Failure error={error} onRetry={() => void refetch()} /> : <SkeletonCards />}
    </Screen>
  );
}
