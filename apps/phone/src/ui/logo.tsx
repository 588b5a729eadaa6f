import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { Drawing } from './drawing';
import { LOGO } from './logo-picture';

const SWING = {
  inputRange: [0, 0.14, 0.38, 0.6, 0.8, 1],
  outputRange: ['0deg', '15deg', '-10deg', '6deg', '-3deg', '0deg'],
};

/** Swings once from its nail as it appears, unless the phone asks for less motion. */
export function Logo({ height }: { height: number }): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const swing = Animated.timing(progress, {
      toValue: 1,
      duration: 1900,
      easing: Easing.out(Easing.sin),
      isInteraction: false,
      useNativeDriver: Platform.OS !== 'web',
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced || swing.start());
    return () => swing.stop();
  }, [progress]);
  return (
    <Animated.View
      style={{ transformOrigin: '50% 6%', transform: [{ rotate: progress.interpolate(SWING) }] }}
    >
      <Drawing picture={LOGO} height={height} />
    </Animated.View>
  );
}
