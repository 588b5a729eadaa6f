import { ApiError } from '@carpool/contract/errors';
import { useState, type ReactNode } from 'react';
import { errorText } from '../../i18n/errors';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { IconSquare, type IconSource } from '../../ui/icon';
import { useNavigation } from '../../ui/navigation';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Rule } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useDriverTripWords } from './driver-trip-words';
import { useDocuments, useVehicles } from './queries';
import { standingOf, takesPassengers, type Standing } from './standing';
import { useT } from './words';

interface Missing {
  licence: Standing['status'];
  hasVehicle: boolean;
}

/** Null when all is ready, and while that is not known: the server has the last word. */
export function useMissing(): Missing | null {
  const documents = useDocuments().data;
  const vehicles = useVehicles().data;
  if (!documents || !vehicles) return null;
  const licence = standingOf(documents, 'licence').status;
  const hasVehicle = vehicles.some(takesPassengers);
  return licence === 'approved' && hasVehicle ? null : { licence, hasVehicle };
}

interface StepProps {
  icon: IconSource;
  title: string;
  /** What is left to do, if anything. */
  todo: string | false;
  onPress: () => void;
}

function Step({ icon, title, todo, onPress }: StepProps): ReactNode {
  const t = useT();
  return todo ? (
    <Row before={<IconSquare name={icon} />} title={title} detail={todo} onPress={onPress} />
  ) : (
    <Row before={<IconSquare name="check" paint="lagoon" />} title={title} detail={t('stepDone')} />
  );
}

const LICENCE_TODO = {
  missing: 'licenceMissing',
  pending: 'licencePending',
  rejected: 'licenceRejected',
} as const;

/** What publishing takes, each line leading to where it is done. */
export function FirstSteps({
  licence,
  hasVehicle,
  onGo,
}: Missing & { onGo?: () => void }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Board flush>
      <Step
        icon={licence === 'pending' ? 'clock' : 'idCard'}
        title={t('licence')}
        todo={licence !== 'approved' && t(LICENCE_TODO[licence])}
        onPress={() => {
          onGo?.();
          navigation.popTo('IDrive', { tab: 'documents' });
        }}
      />
      <Rule />
      <Step
        icon="car"
        title={t('vehicle')}
        todo={!hasVehicle && t('vehicleMissing')}
        onPress={() => {
          onGo?.();
          navigation.navigate('VehicleForm');
        }}
      />
    </Board>
  );
}

export function PublishButton(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const missing = useMissing();
  const [explaining, setExplaining] = useState(false);
  const close = (): void => setExplaining(false);
  return (
    <>
      <Button
        icon="plus"
        label={useDriverTripWords()('publish')}
        onPress={() => (missing ? setExplaining(true) : navigation.navigate('TripForm'))}
      />
      {missing && (
        <Sheet visible={explaining} title={t('beforePublishing')} onClose={close}>
          <Text role="alert">
            {missing.licence === 'approved'
              ? t('needVehicle')
              : errorText(new ApiError('licence_required'))}
          </Text>
          <FirstSteps {...missing} onGo={close} />
        </Sheet>
      )}
    </>
  );
}
