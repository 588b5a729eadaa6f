import type { TimedPoint, TripSummary } from '@carpool/contract/carpool/schemas';
import { wallClock } from '@carpool/rules/country';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { makeStyles, shape, space } from '../../ui/theme';
import { crossesBorder } from './trip-points';

export type Moment = Pick<TimedPoint, 'label' | 'at' | 'country'> & {
  note?: string;
  /** What the place is to one passenger, such as their pick-up. */
  role?: string;
};

const TIME_WIDTH = 74;

const dateOf = ({ at, country }: Moment): string => wallClock(Date.parse(at), country).date;

/** Places in the order that they are reached, each at its own country's time. */
export function Timeline({ trip, points }: { trip: TripSummary; points: Moment[] }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  // Beside its time, a name in large text would break in the middle.
  const stacked = fontScale > 1.3;
  const column = { minWidth: TIME_WIDTH * fontScale, textAlign: 'right' } as const;
  const zoned = crossesBorder(trip);
  return (
    <View>
      {points.map((point, index) => {
        const { label, at, country, note } = point;
        const last = index === points.length - 1;
        const newDay = dateOf(point) !== dateOf(points[index - 1] ?? point);
        const notes = [newDay && format.date(dateOf(point)), zoned && format.zone(country), note];
        const time = (
          <Text
            variant={index === 0 ? 'figure' : 'title'}
            color={index === 0 ? 'text' : 'textMuted'}
            style={[index === 0 && styles.first, !stacked && column]}
          >
            {/* Only the departure is a promise; every later time is an estimate. */}
            {Date.parse(at) !== Date.parse(trip.departAt) && '~'}
            {format.time(at, country)}
          </Text>
        );
        return (
          <Stack key={index} row gap="sm" align="stretch">
            {!stacked && time}
            <View style={styles.rail}>
              {!last && <View style={styles.line} />}
              <View style={[styles.stop, index === 0 && styles.start, last && styles.end]} />
            </View>
            <Stack grow gap="none" style={!last && styles.spaced}>
              {stacked && time}
              <Text variant="title">{label}</Text>
              {!!point.role && (
                <Text variant="label" color="link">
                  {point.role}
                </Text>
              )}
              {notes.some(Boolean) && (
                <Text variant="caption" color="textMuted">
                  {notes.filter(Boolean).join(' · ')}
                </Text>
              )}
            </Stack>
          </Stack>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  first: { fontSize: 19, lineHeight: 24 },
  rail: { width: 14, alignItems: 'center', paddingTop: 5 },
  line: {
    position: 'absolute',
    top: 12,
    bottom: -12,
    width: shape.outline,
    backgroundColor: colors.outline,
  },
  stop: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: shape.outline,
    borderColor: colors.outline,
    backgroundColor: colors.board,
  },
  start: { backgroundColor: colors.lagoon },
  end: { backgroundColor: colors.coral, borderRadius: shape.plateCorner },
  spaced: { paddingBottom: space.sm },
}));
