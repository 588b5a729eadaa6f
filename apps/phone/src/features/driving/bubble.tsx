import { inUnit } from '@carpool/rules/speed';
import { limitOf } from '@carpool/rules/speed-limit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Board } from '../../ui/board';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { LimitSign } from './limit-sign';
import { stopDriving } from './session';
import { useDrivingSettings } from './settings';
import { useSpeedometer } from './speedometer';
import { useT } from './words';

/** An instrument keeps its size whatever the phone's text size, so as not to hide the road. */
export const BUBBLE_SIZE = { width: 188, height: 76 };

const PAINTS = { normal: 'board', amber: 'sun', red: 'alarm' } as const;

function Caption({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" allowFontScaling={false} numberOfLines={1} style={styles.caption}>
      {children}
    </Text>
  );
}

/** For a screen reader, which cannot drag. */
function moveByAction({ nativeEvent }: AccessibilityActionEvent): void {
  useDrivingSettings.setState({ bubbleY: nativeEvent.actionName === 'up' ? 0.15 : 0.85 });
}

export function Bubble(): ReactNode {
  const t = useT();
  const settings = useDrivingSettings();
  const speedKmh = useSpeedometer(({ speed }) => speed.latest?.speedKmh);
  const level = useSpeedometer(({ speed }) => speed.level);
  const { limitKmh, source } = limitOf(
    useSpeedometer(({ place }) => place.zone),
    settings,
  );
  const unit = t(settings.unit);
  const speed = speedKmh === undefined ? null : inUnit(speedKmh, settings.unit);
  const limit = inUnit(limitKmh, settings.unit);
  const warning = level !== 'normal' && t(level);
  const doubt = (source === 'estimated' || source === 'default') && t(source);
  const spoken = [
    warning,
    speed === null ? t('noSpeed') : t('speed', { speed, unit }),
    t('limit', { limit, unit }),
    doubt,
  ];
  return (
    <Board flush paint={PAINTS[level]} role="group" aria-label={t('bubble')} style={styles.bubble}>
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
        <View style={styles.speed}>
          <Text
            variant="display"
            color={speed === null ? 'textMuted' : 'text'}
            allowFontScaling={false}
            style={styles.digits}
          >
            {speed ?? '--'}
          </Text>
          <Caption>{warning || unit}</Caption>
        </View>
        <View style={styles.limit}>
          <LimitSign limit={limit} />
          {doubt && <Caption>{doubt}</Caption>}
        </View>
      </View>
      <IconButton icon="close" label={t('stop')} onPress={stopDriving} style={styles.close} />
    </Board>
  );
}

const styles = StyleSheet.create({
  bubble: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  dials: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  speed: { flex: 1, alignItems: 'center' },
  digits: { fontSize: 34, lineHeight: 48 },
  limit: { width: 62, alignItems: 'center' },
  caption: { fontSize: 11.5, lineHeight: 16 },
  close: { marginLeft: -space.xs },
});
