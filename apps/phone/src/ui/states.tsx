import { NetworkError } from '@carpool/contract/errors';
import type { ReactNode } from 'react';
import { useOnline } from '../api/online';
import { errorText } from '../i18n/errors';
import { useFormat } from '../i18n/format';
import { useCommon } from '../i18n/words';
import { Badge } from './badge';
import { Button, type ButtonProps } from './button';
import { IconSquare, type IconSource } from './icon';
import { SkeletonCards } from './skeleton';
import { Stack } from './stack';
import { Text } from './text';
import { space, type Paint } from './theme';
import { useNow } from './use-now';

export interface NoticeProps {
  icon: IconSource;
  title: string;
  /** What to do next. */
  body?: string;
  action?: ButtonProps;
  paint?: Paint;
}

/** Stands where content would be, and says why there is none. */
export function Notice({ icon, title, body, action, paint }: NoticeProps): ReactNode {
  return (
    <Stack
      align="center"
      gap="lg"
      style={{ paddingVertical: space.xxl, paddingHorizontal: space.lg }}
    >
      <Stack style={{ transform: [{ rotate: '-4deg' }] }}>
        <IconSquare name={icon} paint={paint} size={72} />
      </Stack>
      <Stack gap="xs" aria-live="polite">
        <Text variant="figure" center>
          {title}
        </Text>
        {!!body && (
          <Text color="textMuted" center>
            {body}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} style={{ minWidth: '70%' }} />}
    </Stack>
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useCommon();
  const offline = error instanceof NetworkError;
  return (
    <Notice
      icon={offline ? 'offline' : 'warning'}
      title={t(offline ? 'offlineTitle' : 'errorTitle')}
      body={errorText(error)}
      action={{ label: t('retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}

interface OfflineTagProps {
  updatedAtMs?: number | null;
  /** The last refresh failed, which leaves the screen as old as being offline does. */
  failed?: boolean;
}

/** The "offline" tag with the age of what is shown. It draws nothing while that is current. */
export function OfflineTag({ updatedAtMs, failed }: OfflineTagProps): ReactNode {
  const t = useCommon();
  const format = useFormat();
  const nowMs = useNow();
  const online = useOnline();
  if (online && !failed) return null;
  return (
    <Stack row wrap gap="sm" aria-live="polite">
      <Badge
        tone="notice"
        icon={online ? 'warning' : 'offline'}
        label={t(online ? 'notRefreshed' : 'offline')}
      />
      {!!updatedAtMs && (
        <Text variant="caption" color="textMuted">
          {t('updated', { age: format.age(updatedAtMs, nowMs) })}
        </Text>
      )}
    </Stack>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; dataUpdatedAt: number; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Returns the notice to show when there is nothing in the answer. */
  empty?: (data: Data) => NoticeProps | false | undefined;
  children: (data: Data) => ReactNode;
}

/** A query's loading, failed, empty and offline states. An old answer beats an error. */
export function Loaded<Data>({ query, skeleton, empty, children }: LoadedProps<Data>): ReactNode {
  const { data, error } = query;
  if (data === undefined) {
    if (error) return <Failure error={error} onRetry={() => void query.refetch()} />;
    return skeleton ?? <SkeletonCards />;
  }
  const notice = empty?.(data);
  return (
    <>
      <OfflineTag updatedAtMs={query.dataUpdatedAt} failed={!!error} />
      {notice ? <Notice {...notice} /> : children(data)}
    </>
  );
}
