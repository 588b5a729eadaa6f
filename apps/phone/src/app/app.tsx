import type { InitialState } from '@react-navigation/native';
import { Toaster } from 'burnt/web';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccountSync } from '../api/account';
import { CarpoolLive } from '../features/carpool/live';
import { DrivingOverlay } from '../features/driving/parts';
import { NotificationsLive } from '../features/notifications/parts';
import { PlacesSync } from '../features/places/parts';
import { useLanguage } from '../i18n/language';
import '../platform/space-key';
import { applySystemLook } from '../platform/system-look';
import { useColumnWidth } from '../ui/column';
import { makeStyles, shape, useTheme, useThemeChoice } from '../ui/theme';
import { linking } from './linking';
import { Navigator } from './navigator';
import { Providers } from './providers';

function Shell(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { choice } = useThemeChoice();
  const language = useLanguage();
  const width = useColumnWidth();
  useEffect(
    () => applySystemLook({ theme: choice, background: colors.wall, language }),
    [choice, colors, language],
  );
  useAccountSync();
  const toastStyle = {
    background: colors.board,
    color: colors.text,
    border: `${shape.outline}px solid ${colors.outline}`,
    borderRadius: shape.corner,
    boxShadow: 'none',
    fontSize: 15,
    // A toast must not swallow a tap meant for the header beneath it.
    pointerEvents: 'none',
  } as const;
  return (
    <View style={styles.window}>
      <View role="main" style={[styles.column, { width }]}>
        <Navigator />
        <DrivingOverlay />
      </View>
      {/* Every screen starts with a band of paint, in both themes. */}
      <StatusBar style="dark" />
      <Toaster position="top-center" toastOptions={{ style: toastStyle }} />
      <PlacesSync />
      <CarpoolLive />
      <NotificationsLive />
    </View>
  );
}

export function App({ initialState }: { initialState?: InitialState }): ReactNode {
  return (
    <Providers linking={linking} initialState={initialState}>
      <Shell />
    </Providers>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.rule },
  column: {
    flex: 1,
    outlineWidth: shape.outline,
    outlineStyle: 'solid',
    outlineColor: colors.outline,
  },
}));
