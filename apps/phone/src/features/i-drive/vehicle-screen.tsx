import {
  VEHICLE_SEATS,
  vehicleInput,
  type Vehicle,
  type VehicleInput,
} from '@carpool/contract/drivers/schemas';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { alreadyDone } from '../../api/already-done';
import { useAttemptId } from '../../api/attempt-id';
import { api } from '../../api/client';
import { useCommon } from '../../i18n/words';
import { AwaitedScreen } from '../../ui/awaited-screen';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { FormField, useSchemaForm } from '../../ui/form';
import { FormScreen } from '../../ui/form-screen';
import { useNavigation, type ScreenProps } from '../../ui/navigation';
import { Stepper } from '../../ui/stepper';
import { toast } from '../../ui/toast';
import { DriversOnly } from './drivers-only';
import { useVehicleChange, useVehicles } from './queries';
import { useT } from './words';

const BLANK: VehicleInput = { make: '', model: '', colour: '', plate: '', seats: 5 };

function VehicleForm(props: { vehicle: Vehicle | undefined }): ReactNode {
  const t = useT();
  const common = useCommon();
  const navigation = useNavigation();
  // Deleting takes it out of the list before this screen has closed.
  const [vehicle] = useState(props.vehicle);
  const { control, handleSubmit, formState, setFocus } = useSchemaForm(
    vehicleInput,
    vehicle ?? BLANK,
  );
  const seats = useController({ control, name: 'seats' }).field;
  const newId = useAttemptId();
  const params = { id: vehicle?.id ?? newId };
  const change = useVehicleChange(async (body: VehicleInput | null) => {
    if (!body) await api.deleteVehicle({ params }).catch(alreadyDone('not_found'));
    else if (vehicle) await api.updateVehicle({ params, body });
    else await api.createVehicle({ body: { ...body, ...params } });
    return body ? 'vehicleSaved' : 'vehicleDeleted';
  });

  async function remove(): Promise<void> {
    const question = { title: t('deleteVehicleTitle'), body: t('deleteVehicleBody') };
    if (await confirm({ ...question, confirmLabel: t('deleteVehicle'), destructive: true })) {
      change.mutate(null);
    }
  }
  const line = (
    name: 'make' | 'model' | 'colour',
    example: string,
    next: keyof VehicleInput,
  ): ReactNode => (
    <FormField
      control={control}
      name={name}
      label={t(name)}
      placeholder={example}
      autoCapitalize="words"
      enterKeyHint="next"
      onSubmitEditing={() => setFocus(next)}
    />
  );

  return (
    <FormScreen
      title={t(vehicle ? 'editVehicle' : 'addVehicle')}
      submitLabel={common('save')}
      saving={change}
      dirty={formState.isDirty}
      onSubmit={handleSubmit((body) => change.mutate(body))}
      onSaved={(outcome) => {
        toast.done(t(outcome));
        navigation.goBack();
      }}
    >
      {line('make', 'Toyota', 'model')}
      {line('model', 'Corolla', 'colour')}
      {line('colour', t('colourExample'), 'plate')}
      <FormField
        control={control}
        name="plate"
        label={t('plate')}
        hint={t('plateHint')}
        placeholder="AB 1234 RB"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Stepper
        {...VEHICLE_SEATS}
        label={t('vehicleSeats')}
        detail={t('vehicleSeatsHint')}
        value={seats.value}
        onChange={seats.onChange}
      />
      {vehicle && (
        <Button
          variant="dangerLink"
          icon="trash"
          label={t('deleteVehicle')}
          onPress={() => void remove()}
        />
      )}
    </FormScreen>
  );
}

function OwnVehicle({ id }: { id: string }): ReactNode {
  const t = useT();
  const query = useVehicles();
  if (!query.data) return <AwaitedScreen title={t('editVehicle')} query={query} />;
  return <VehicleForm vehicle={query.data.find((vehicle) => vehicle.id === id)} />;
}

export function VehicleScreen({ route }: ScreenProps<'VehicleForm'>): ReactNode {
  const id = route.params?.id;
  return (
    <DriversOnly>{id ? <OwnVehicle id={id} /> : <VehicleForm vehicle={undefined} />}</DriversOnly>
  );
}
