import type { ReactNode } from 'react';
import { useServiceInfo } from '../../api/service-info';
import { Button, IconButton } from '../../ui/button';
import { useNavigation } from '../../ui/navigation';
import { Stack } from '../../ui/stack';
import { makeStyles, shape, space } from '../../ui/theme';
import { SimulatedSpeed } from '../driving/parts';
import { startSimulatedDrive, useDrivingMode } from '../driving/queries';
import type { Destination, JourneyState } from './journey';
import { Remaining } from './remaining';
import { StationsAhead } from './stations-ahead';
import { useT } from './words';

interface JourneyBarProps {
  state: JourneyState;
  destination: Destination;
}

export function JourneyBar({ state, destination }: JourneyBarProps): ReactNode {
  const { reading, plan, progress, failed } = state;
  const t = useT();
  const styles = useStyles();
  const navigation = useNavigation();
  const demo = useServiceInfo()?.demo;
  const simulated = useDrivingMode() === 'simulated';
  if (!plan) return null;
  if (progress.status === 'arrived') {
    return (
      <Stack style={styles.bar}>
        <Button label={t('finish')} icon="check" onPress={() => navigation.goBack()} />
      </Stack>
    );
  }
  const timed = plan.route.kind === 'road' || !failed;
  return (
    <Stack gap="sm" style={styles.bar}>
      <Stack row>
        <Stack grow>
          <Remaining plan={plan} alongM={progress.alongM} timed={timed} />
        </Stack>
        {demo && !simulated && (
          <IconButton
            icon="play"
            paint="sun"
            label={t('simulate')}
            onPress={() => startSimulatedDrive(plan.route.geometry)}
          />
        )}
      </Stack>
      <StationsAhead geometry={plan.route.geometry} position={reading} destination={destination} />
      {simulated && <SimulatedSpeed />}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: shape.outline,
    borderColor: colors.outline,
    backgroundColor: colors.board,
  },
}));
