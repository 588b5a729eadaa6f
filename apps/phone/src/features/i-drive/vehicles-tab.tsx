import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { PressableBoard } from '../../ui/board';
import { Icon, IconSquare } from '../../ui/icon';
import { useNavigation } from '../../ui/navigation';
import { Stack } from '../../ui/stack';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { useTripWords } from '../carpool/parts';
import { useVehicles } from './queries';
import { vehicleName } from './standing';
import { useT } from './words';

export function VehiclesTab(): ReactNode {
  const t = useT();
  const shared = useTripWords();
  const navigation = useNavigation();
  const none = { icon: 'car', title: t('noVehicle'), body: t('noVehicleBody') } as const;
  return (
    <Loaded query={useVehicles()} empty={(vehicles) => vehicles.length === 0 && none}>
      {(vehicles) =>
        vehicles.map((vehicle) => (
          <PressableBoard
            key={vehicle.id}
            label={null}
            onPress={() => navigation.navigate('VehicleForm', { id: vehicle.id })}
          >
            <Stack row>
              <IconSquare name={vehicle.seats > 2 ? 'car' : 'motorcycle'} paint="lagoon" />
              <Stack grow gap="xs">
                <Text variant="title">{vehicleName(vehicle)}</Text>
                <Text variant="caption" color="textMuted">
                  {`${vehicle.colour} · ${shared('seats', { count: vehicle.seats })}`}
                </Text>
                <Badge label={vehicle.plate} />
              </Stack>
              <Icon name="edit" size={20} color="textMuted" />
            </Stack>
          </PressableBoard>
        ))
      }
    </Loaded>
  );
}
