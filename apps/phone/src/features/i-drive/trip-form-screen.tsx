import type { Vehicle } from '@carpool/contract/drivers/schemas';
import type { ReactNode } from 'react';
import { AwaitedScreen } from '../../ui/awaited-screen';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { useTrip } from '../carpool/queries';
import { useDriverTripWords } from './driver-trip-words';
import { DriversOnly } from './drivers-only';
import { FirstSteps, useMissing } from './first-steps';
import { useVehicles } from './queries';
import { takesPassengers } from './standing';
import type { Source } from './trip-draft';
import { TripForm } from './trip-form';
import { useT } from './words';

interface FromTripProps extends Pick<Source, 'purpose'> {
  id: string;
  vehicles: Vehicle[];
}

function FromTrip({ id, purpose, vehicles }: FromTripProps): ReactNode {
  const t = useDriverTripWords();
  const query = useTrip(id);
  if (!query.data) return <AwaitedScreen title={t(purpose)} query={query} />;
  return <TripForm vehicles={vehicles} source={{ trip: query.data, purpose }} />;
}

function WithVehicles({ route: { params } }: ScreenProps<'TripForm'>): ReactNode {
  const t = useDriverTripWords();
  const area = useT();
  const query = useVehicles();
  const missing = useMissing();
  const vehicles = query.data?.filter(takesPassengers);
  if (missing) {
    return (
      <Screen title={area('beforePublishing')}>
        <FirstSteps {...missing} />
      </Screen>
    );
  }
  if (!vehicles?.length) return <AwaitedScreen title={t('newTrip')} query={query} />;
  return params?.id ? (
    <FromTrip {...params} vehicles={vehicles} />
  ) : (
    <TripForm vehicles={vehicles} />
  );
}

export function TripFormScreen(props: ScreenProps<'TripForm'>): ReactNode {
  return (
    <DriversOnly>
      <WithVehicles {...props} />
    </DriversOnly>
  );
}
