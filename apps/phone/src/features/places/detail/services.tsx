import type { PlaceService } from '@carpool/rules/place';
import { isStale } from '@carpool/rules/stock';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { Badge } from '../../../ui/badge';
import { Board } from '../../../ui/board';
import { Icon } from '../../../ui/icon';
import { Section } from '../../../ui/section';
import { Rule, Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { STATUS_TONES } from '../stock';
import { SERVICE_ICONS, useTerms } from '../terms';
import { StockAlert } from './stock-alert';
import { useT } from './words';

function ServiceRow({ service, nowMs }: { service: PlaceService; nowMs: number }): ReactNode {
  const t = useT();
  const terms = useTerms();
  const format = useFormat();
  const { type, status, updatedAt } = service;
  const name = terms(`service.${type}`);
  const age = updatedAt ? t('updated', { age: format.age(updatedAt, nowMs) }) : t('neverConfirmed');
  return (
    <Stack row role="group" aria-label={name} aria-live="polite" style={styles.row}>
      <Icon name={SERVICE_ICONS[type]} />
      <Stack grow gap="none">
        <Stack row wrap gap="xs" justify="space-between">
          <Text variant="title">{name}</Text>
          <Badge tone={STATUS_TONES[status]} label={terms(`status.${status}`)} />
        </Stack>
        <Text variant="caption" color="textMuted">
          {age}
        </Text>
        {isStale(service, nowMs) && <Badge tone="notice" icon="clock" label={terms('stale')} />}
      </Stack>
    </Stack>
  );
}

export function Services({
  services,
  nowMs,
}: {
  services: PlaceService[];
  nowMs: number;
}): ReactNode {
  const t = useT();
  if (services.length === 0) return null;
  return (
    <Section title={t('services')}>
      <Board flush>
        {services.map((service, index) => (
          <Fragment key={service.id}>
            {index > 0 && <Rule />}
            <ServiceRow service={service} nowMs={nowMs} />
            {service.status === 'out_of_stock' && <StockAlert service={service} />}
          </Fragment>
        ))}
      </Board>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.md, paddingVertical: 10 } });
