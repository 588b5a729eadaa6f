import type { TimedPoint } from '@carpool/contract/carpool/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useServerNow } from '../../ui/use-server-now';

/** The top of a card: the day on which it starts, and its status. */
export function DayLine({ start, badge }: { start: TimedPoint; badge: ReactNode }): ReactNode {
  const day = useFormat().day(start.at, start.country, useServerNow());
  return (
    <Stack row wrap gap="sm" justify="space-between">
      <Text variant="sign" style={styles.day}>
        {day}
      </Text>
      {badge}
    </Stack>
  );
}

const styles = StyleSheet.create({ day: { fontSize: 15 } });
