import { inUnit, signalFault } from '@carpool/rules/speed';
import { limitOf } from '@carpool/rules/speed-limit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { shape, space, useTheme } from '../../ui/theme';
import { LimitSign } from './limit-sign';
import { stopDriving } from './session';
import { useDrivingSettings } from './settings';
import { useSpeedometer } from './speedometer';
import { useT } from './words';

/** An instrument keeps its size whatever the phone's text size, so as not to hide the road. */
export const BUBBLE_SIZE = { width: 148, height: 112 };

/** Dark when all is well, which sets it apart from the boards that it floats over. */
const PAINTS = {
  normal: { fill: 'onPaint', ink: 'chalk' },
  amber: { fill: 'sun', ink: 'onPaint' },
  red: { fill: 'alarm', ink: 'onAlarm' },
} as const;

/** For a screen reader, which cannot drag. */
function moveByAction({ nativeEvent }: AccessibilityActionEvent): void {
  useDrivingSettings.setState({ bubbleY: nativeEvent.actionName === 'up' ? 0.15 : 0.85 });
}

export function Bubble(): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const settings = useDrivingSettings();
  const speedKmh = useSpeedometer(({ speed }) => speed.latest?.speedKmh);
  const level = useSpeedometer(({ speed }) => speed.level);
  const fault = useSpeedometer(({ speed, reading }) => !speed.latest && signalFault(reading));
  const { limitKmh, source } = limitOf(
    useSpeedometer(({ place }) => place.zone),
    settings,
  );
  const unit = t(settings.unit);
  const speed = speedKmh === undefined ? null : inUnit(speedKmh, settings.unit);
  const limit = inUnit(limitKmh, settings.unit);
  const warning = level === 'normal' ? fault && t(fault) : t(level);
  const doubt = source === 'estimated' || source === 'default' ? t(source) : undefined;
  const spoken = [
    warning,
    speed === null ? t('noSpeed') : t('speed', { speed, unit }),
    t('limit', { limit, unit }),
    doubt,
  ];
  const { fill, ink } = PAINTS[level];
  return (
    <View
      role="group"
      aria-label={t('bubble')}
      style={[styles.bubble, { backgroundColor: colors[fill], borderColor: colors[ink] }]}
    >
      <View
        accessible
        role="img"
        aria-label={spoken.filter(Boolean).join(', ')}
        accessibilityActions={[
          { name: 'up', label: t('moveUp') },
          { name: 'down', label: t('moveDown') },
        ]}
        onAccessibilityAction={moveByAction}
        style={styles.dials}
      >
        <View style={[styles.speed, !warning && styles.centred]}>
          <Text
            variant="display"
            color={ink}
            allowFontScaling={false}
            style={[styles.digits, (speed ?? 0) > 99 && styles.threeDigits]}
          >
            {speed ?? '--'}
          </Text>
          <Text variant="label" color={ink} allowFontScaling={false}>
            {unit}
          </Text>
        </View>
        <LimitSign limit={limit} plate={doubt} />
        {!!warning && (
          <Text variant="title" color={ink} allowFontScaling={false} style={styles.warning}>
            {warning}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        color={ink}
        label={t('stop')}
        onPress={stopDriving}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { flex: 1, borderWidth: shape.outline, borderRadius: space.lg },
  dials: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', padding: space.xs },
  speed: { flex: 1, alignItems: 'center' },
  centred: { alignSelf: 'center' },
  digits: { fontSize: 44, lineHeight: 52 },
  threeDigits: { fontSize: 34 },
  warning: {
    position: 'absolute',
    left: 0,
    right: 44,
    bottom: 9,
    fontSize: 15,
    textAlign: 'center',
  },
  close: { position: 'absolute', right: 0, bottom: -shape.outline },
});
