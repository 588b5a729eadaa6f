import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';

const SIZE = 48;

/** A speed limit as the road shows it, the same by night: black on white in a red ring. */
export function LimitSign({ limit }: { limit: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.rim}>
      <View style={styles.ring}>
        <Text allowFontScaling={false} style={[styles.digits, limit > 99 && styles.threeDigits]}>
          {limit}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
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
  digits: { color: colors.onPaint, fontWeight: '900', fontSize: 21, lineHeight: 26 },
  threeDigits: { fontSize: 15 },
}));
