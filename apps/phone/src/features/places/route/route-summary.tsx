import type { ReactNode } from 'react';
import type { RouteAnswer } from '../../../api/route-provider';
import { useFormat } from '../../../i18n/format';
import { Badge } from '../../../ui/badge';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useT } from './words';

export function RouteSummary({ route, failed, isPending }: RouteAnswer): ReactNode {
  const t = useT();
  const format = useFormat();
  if (!route) return isPending && <Text variant="label">{t('planning')}</Text>;
  return (
    <Stack row wrap gap="sm" aria-live="polite">
      <Text variant="figure">{format.distance(route.distanceM)}</Text>
      {!failed && (
        <Text variant="label">{t('about', { duration: format.duration(route.durationS) })}</Text>
      )}
      {route.kind === 'straight' && <Badge label={t('straight')} />}
    </Stack>
  );
}
