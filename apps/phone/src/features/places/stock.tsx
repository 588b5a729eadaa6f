import type { PlaceService, ServiceStatus } from '@carpool/rules/place';
import { isStale } from '@carpool/rules/stock';
import type { ReactNode } from 'react';
import { Badge, type BadgeTone } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTerms } from './terms';
import { useT } from './words';

export const STATUS_TONES: Record<ServiceStatus, BadgeTone> = {
  available: 'success',
  out_of_stock: 'alarm',
  unconfirmed: 'neutral',
};

interface StockProps {
  services: PlaceService[];
  nowMs: number;
  /** More badges for the same line. */
  children?: ReactNode;
}

/** A card's badges: what has run out first, then what is in stock, then how old that word is. */
export function Stock({ services, nowMs, children }: StockProps): ReactNode {
  const t = useT();
  const terms = useTerms();
  const nameOf = ({ type }: PlaceService): string => terms(`service.${type}`);
  const stated = (['out_of_stock', 'available'] as const).flatMap((status) =>
    services
      .filter((service) => service.status === status)
      .map((service) => ({ ...service, status })),
  );
  const stale = services.filter((service) => isStale(service, nowMs));
  if (services.length === 0 && !children) return null;
  return (
    <>
      <Stack row wrap gap="xs">
        {stated.map((service) => (
          <Badge
            key={service.type}
            tone={STATUS_TONES[service.status]}
            label={terms(`stock.${service.status}`, { service: nameOf(service) })}
          />
        ))}
        {stated.length === 0 && services.length > 0 && <Badge label={t('stockUnknown')} />}
        {children}
      </Stack>
      {stale.length > 0 && (
        <Stack row gap="xs">
          <Icon name="clock" size={14} color="textMuted" />
          <Text variant="caption" color="textMuted" style={{ flex: 1 }}>
            {t('staleServices', { services: stale.map(nameOf).join(', '), stale: terms('stale') })}
          </Text>
        </Stack>
      )}
    </>
  );
}
