import type { LocatedPoint } from '@carpool/rules/carpool/planning';
import { MAX_STOPS } from '@carpool/rules/carpool/trip';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useController } from 'react-hook-form';
import { Board } from '../../ui/board';
import { Button, IconButton } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PlaceField, PlaceSheet, useTripWords } from '../carpool/parts';
import { useDriverTripWords } from './driver-trip-words';
import { withStop, type DraftForm } from './trip-draft';

interface StopsProps {
  stops: LocatedPoint[];
  locked: boolean;
  onChange: (stops: LocatedPoint[]) => void;
}

function Stops({ stops, locked, onChange }: StopsProps): ReactNode {
  const t = useDriverTripWords();
  return stops.map((stop, index) => {
    const place = stop.label;
    const others = stops.filter((_, at) => at !== index);
    return (
      <Board key={index} flush paint={locked ? 'wall' : 'board'} style={styles.stop}>
        <Stack grow gap="none">
          <Text variant="caption" color="textMuted">
            {t('stop', { number: index + 1 })}
          </Text>
          <Text variant="title">{place}</Text>
        </Stack>
        {!locked && index > 0 && (
          <IconButton
            icon="chevronUp"
            label={t('earlierStop', { place })}
            onPress={() =>
              onChange([...others.slice(0, index - 1), stop, ...others.slice(index - 1)])
            }
          />
        )}
        {!locked && (
          <IconButton
            icon="close"
            label={t('removeStop', { place })}
            onPress={() => onChange(others)}
          />
        )}
      </Board>
    );
  });
}

interface RouteFieldsProps {
  form: DraftForm;
  locked: boolean;
}

export function RouteFields({ form, locked }: RouteFieldsProps): ReactNode {
  const t = useDriverTripWords();
  const shared = useTripWords();
  const { control } = form;
  const origin = useController({ control, name: 'from' });
  const destination = useController({ control, name: 'to' });
  const { value: stops, onChange: setStops } = useController({ control, name: 'stops' }).field;
  const [adding, setAdding] = useState(false);
  const from = origin.field.value as LocatedPoint | undefined;
  const to = destination.field.value as LocatedPoint | undefined;
  return (
    <>
      <PlaceField
        icon="locate"
        label={shared('from')}
        value={from}
        disabled={locked}
        error={origin.fieldState.error && t('missingPlace')}
        onChange={origin.field.onChange}
      />
      <Stops stops={stops} locked={locked} onChange={setStops} />
      <PlaceField
        icon="flag"
        label={shared('to')}
        value={to}
        near={from}
        disabled={locked}
        error={destination.fieldState.error && t('missingPlace')}
        onChange={destination.field.onChange}
      />
      {from && to && (
        <>
          {!locked && stops.length < MAX_STOPS && (
            <Button
              variant="link"
              icon="plus"
              label={t('addStop')}
              onPress={() => setAdding(true)}
            />
          )}
          {adding && (
            <PlaceSheet
              title={t('addStop')}
              near={from}
              onChoose={(stop) => setStops(withStop({ from, to, stops }, stop))}
              onClose={() => setAdding(false)}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: space.xl,
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
});
