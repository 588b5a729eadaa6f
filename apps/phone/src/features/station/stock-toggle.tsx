import { wallClock, type Country } from '@carpool/rules/country';
import type { PlaceService } from '@carpool/rules/place';
import { isStale } from '@carpool/rules/stock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '../../api/client';
import { errorText } from '../../i18n/errors';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/badge';
import { PressableBoard } from '../../ui/board';
import { ErrorText } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { shape, space } from '../../ui/theme';
import { SERVICE_ICONS, useTerms } from '../places/parts';
import { useStationChange } from './queries';
import { useT } from './words';

const SIDES = [
  { status: 'available', paint: 'lagoon', icon: 'check' },
  { status: 'out_of_stock', paint: 'alarm', icon: 'ban' },
] as const;

interface StockToggleProps {
  service: PlaceService;
  country: Country;
  nowMs: number;
}

/**
 * Two sides rather than a switch: a service that was never confirmed is on neither, and tapping
 * the side that is already on confirms it again.
 */
export function StockToggle({ service, country, nowMs }: StockToggleProps): ReactNode {
  const t = useT();
  const terms = useTerms();
  const format = useFormat();
  const { id: serviceId, placeId: id, type, updatedAt } = service;
  const save = useStationChange((status: (typeof SIDES)[number]['status']) =>
    api.setServiceStatus({ params: { id, serviceId }, body: { status } }),
  );
  const shown = save.isPending ? save.variables : service.status;
  const name = terms(`service.${type}`);

  function saved(at: string): string {
    const time = format.time(at, country);
    if (wallClock(Date.parse(at), country).date === wallClock(nowMs, country).date)
      return t('savedAt', { time });
    return t('savedOn', { day: format.day(at, country, nowMs).toLowerCase(), time });
  }

  return (
    <Stack gap="sm" role="group" aria-label={name} style={styles.service}>
      <Stack row wrap gap="sm">
        <Icon name={SERVICE_ICONS[type]} size={20} />
        <Text variant="title" style={styles.grow}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted" aria-live="polite">
          {save.isPending ? t('saving') : updatedAt ? saved(updatedAt) : t('choose')}
        </Text>
      </Stack>
      <Stack row wrap gap="sm" role="radiogroup" aria-label={name}>
        {SIDES.map(({ status, paint, icon }) => (
          <PressableBoard
            key={status}
            role="radio"
            aria-checked={status === shown}
            label={terms(`status.${status}`)}
            paint={status === shown ? paint : 'board'}
            // One save at a time, so that two quick taps cannot arrive in the wrong order.
            disabled={save.isPending}
            style={styles.side}
            faceStyle={styles.face}
            onPress={() => save.mutate(status)}
          >
            {status === shown && <Icon name={icon} size={18} />}
            <Text variant="label">{terms(`status.${status}`)}</Text>
          </PressableBoard>
        ))}
      </Stack>
      {!save.isPending && isStale(service, nowMs) && (
        <Badge tone="notice" icon="clock" label={terms('stale')} />
      )}
      <ErrorText>{save.error && errorText(save.error)}</ErrorText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  service: { padding: space.md },
  grow: { flexGrow: 1 },
  side: { flexGrow: 1, minWidth: '45%' },
  face: {
    minHeight: shape.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
  },
});
