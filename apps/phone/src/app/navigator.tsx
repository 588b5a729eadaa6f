import { NetworkError } from '@carpool/contract/errors';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { HomeScreen } from '../features/home/home-screen';
import { lazyPart, type PendingProps } from '../ui/lazy';
import type { ParamList } from '../ui/navigation';
import { Screen } from '../ui/screen';
import { SkeletonCards } from '../ui/skeleton';
import { Failure } from '../ui/states';
import { CrashBoundary } from './crash-boundary';
import { screens } from './screens';

const Stack = createNativeStackNavigator<ParamList>();

function PendingScreen({ failed, retry }: PendingProps): ReactNode {
  return (
    <Screen title="En Route">
      {failed ? <Failure error={new NetworkError()} onRetry={retry} /> : <SkeletonCards />}
    </Screen>
  );
}

const lazyScreens = screens.map(([name, { load }]) => (
  <Stack.Screen key={name} name={name} component={lazyPart(load, PendingScreen)} />
));

export function Navigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      <Stack.Screen name="Home" component={HomeScreen} options={{ title: 'En Route' }} />
      {lazyScreens}
    </Stack.Navigator>
  );
}
