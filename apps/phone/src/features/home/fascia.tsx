import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServiceInfo } from '../../api/service-info';
import { IconButton } from '../../ui/button';
import { Logo } from '../../ui/logo';
import { useNavigation } from '../../ui/navigation';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { makeStyles, PaintContext, shape, space } from '../../ui/theme';
import { NotificationsBell } from '../notifications/parts';
import { Awning } from './awning';
import { useT } from './words';

/** The strip under the status bar, which stays while Home scrolls. In demo mode it says so. */
export function TopStrip(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const demo = useServiceInfo()?.demo;
  return (
    <View style={[demo ? styles.demo : styles.paint, { paddingTop: useSafeAreaInsets().top }]}>
      {demo && (
        <Text
          variant="label"
          color="onPaint"
          center
          maxFontSizeMultiplier={1.3}
          style={styles.demoText}
        >
          {t('demo')}
        </Text>
      )}
    </View>
  );
}

/** The shop front: logo, name, bell and settings over the search bar, and the awning. */
export function Fascia({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View>
      <Stack style={[styles.paint, styles.front]}>
        <PaintContext value="coral">
          <Stack row gap="none" style={styles.top}>
            <Logo height={56} />
            <Stack grow gap="none" style={styles.names}>
              <Text variant="display" role="heading" maxFontSizeMultiplier={1} style={styles.name}>
                En Route
              </Text>
              <Text variant="label" maxFontSizeMultiplier={1}>
                {t('countries')}
              </Text>
            </Stack>
            <NotificationsBell />
            <IconButton
              icon="settings"
              label={t('settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </Stack>
          {children}
        </PaintContext>
      </Stack>
      <Awning />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  paint: { backgroundColor: colors.coral },
  demo: {
    backgroundColor: colors.sun,
    borderBottomWidth: shape.outline,
    borderColor: colors.shadow,
  },
  demoText: { fontSize: 13, paddingVertical: 2 },
  front: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  top: { marginRight: -space.md, marginLeft: -space.xs },
  names: { paddingLeft: space.sm, paddingTop: space.sm },
  name: { fontSize: 27, lineHeight: 30 },
}));
