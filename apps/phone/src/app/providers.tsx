import { PALETTES } from '@carpool/contract/palette';
import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { persistOptions } from '../api/kept-offline';
import { queryClient } from '../api/query-client';
import { ConfirmHost } from '../ui/confirm';
import { navigationRef, type ParamList } from '../ui/navigation';
import { SchemeContext, useChosenScheme } from '../ui/theme';

interface ProvidersProps {
  linking?: LinkingOptions<ParamList>;
  initialState?: InitialState;
  children: ReactNode;
}

export function Providers({ children, ...navigation }: ProvidersProps): ReactNode {
  const scheme = useChosenScheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: PALETTES[scheme].wall },
    }),
    [scheme],
  );
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <SchemeContext value={scheme}>
          <NavigationContainer ref={navigationRef} theme={theme} {...navigation}>
            {children}
            <ConfirmHost />
          </NavigationContainer>
        </SchemeContext>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
