import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { PaintContext, shape, space, useTheme } from './theme';

const TONES = {
  neutral: { paint: 'wall', ink: 'textMuted', border: 'rule' },
  success: { paint: 'board', ink: 'success', border: 'success' },
  notice: { paint: 'sun', ink: 'onPaint', border: 'sun' },
  accent: { paint: 'lagoon', ink: 'onPaint', border: 'lagoon' },
  alarm: { paint: 'alarm', ink: 'onAlarm', border: 'alarm' },
} as const;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { paint, ink, border } = TONES[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.plate, { backgroundColor: colors[paint], borderColor: colors[border] }]}>
        <PaintContext value={paint}>
          {icon && <Icon name={icon} size={14} color={ink} />}
          <Text variant="label" color={ink} style={styles.label}>
            {label}
          </Text>
        </PaintContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the plate to its own width, in a row and in a column alike.
  holder: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  plate: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: shape.plateCorner,
  },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
