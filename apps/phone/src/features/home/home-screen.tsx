import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { DrivingToggle } from '../driving/parts';

export function HomeScreen(): ReactNode {
  return (
    <Screen title="En Route" paint="coral">
      <DrivingToggle />
    </Screen>
  );
}
