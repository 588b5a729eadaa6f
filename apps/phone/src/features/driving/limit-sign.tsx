import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { makeStyles, shape } from '../../ui/theme';

const SIZE = 54;

interface LimitSignProps {
  limit: number;
  /** A word on a small plate beneath, as under a real sign. */
  plate?: string;
}

/** A speed limit as the road shows it, the same by night: black on white in a red ring. */
export function LimitSign({ limit, plate }: LimitSignProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.post}>
      <View style={styles.rim}>
        <View style={styles.ring}>
          <Text allowFontScaling={false} style={[styles.digits, limit > 99 && styles.threeDigits]}>
            {limit}
          </Text>
        </View>
      </View>
      {!!plate && (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.plate}>
          {plate}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  post: { width: 62, alignItems: 'center' },
  // The white rim keeps the ring apart from a red bubble.
  rim: {
    width: SIZE,
    height: SIZE,
    padding: 1.5,
    borderRadius: SIZE / 2,
    backgroundColor: colors.onAlarm,
  },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: SIZE / 2,
    borderColor: colors.alarm,
  },
  digits: { color: colors.onPaint, fontWeight: '900', fontSize: 24, lineHeight: 28 },
  threeDigits: { fontSize: 18 },
  plate: {
    marginTop: -4,
    paddingHorizontal: 3,
    overflow: 'hidden',
    borderRadius: shape.plateCorner,
    color: colors.onPaint,
    backgroundColor: colors.onAlarm,
    fontWeight: '700',
    fontSize: 11,
    lineHeight: 14,
  },
}));
