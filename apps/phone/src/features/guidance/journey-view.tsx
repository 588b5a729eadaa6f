import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useServiceInfo } from '../../api/service-info';
import { Button, IconButton } from '../../ui/button';
import { useNavigation } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Notice } from '../../ui/states';
import { startDrivingOrExplain, useDrivingMode } from '../driving/queries';
import { handOff, useHeldPlaces } from '../places/queries';
import { createJourney, type Destination } from './journey';
import { Road } from './road';
import { toggleVoice, useVoice } from './voice';
import { useT } from './words';

export function JourneyView({ destination }: { destination: Destination }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const demo = useServiceInfo()?.demo;
  const { muted } = useVoice();
  const [journey] = useState(() => createJourney(destination));
  const { places } = useHeldPlaces();
  const driving = useDrivingMode() !== 'off';
  const focused = useIsFocused();
  useEffect(() => (driving && focused ? journey.follow() : undefined), [journey, driving, focused]);

  /** Speed alerts carry on, but two voices would talk over each other. */
  async function leave(): Promise<void> {
    const { placeId = '', service } = destination;
    const place = places.get(placeId) ?? destination;
    const from = journey.store.getState().reading;
    if (await handOff({ place, service, from })) navigation.goBack();
  }

  if (!driving) {
    return (
      <Screen title={destination.label}>
        <Notice
          icon="navigate"
          title={t('paused')}
          body={t('pausedHint')}
          action={{ label: t('resume'), onPress: () => void startDrivingOrExplain() }}
        />
        <Button variant="link" icon="external" label={t('mapsApp')} onPress={() => void leave()} />
        {demo && (
          <Button
            variant="link"
            icon="play"
            label={t('trySimulation')}
            onPress={() => navigation.replace('SimulatedDrive')}
          />
        )}
      </Screen>
    );
  }
  const actions = (
    <>
      <IconButton
        icon={muted ? 'mute' : 'sound'}
        label={t(muted ? 'unmute' : 'mute')}
        onPress={toggleVoice}
      />
      <IconButton icon="external" label={t('mapsApp')} onPress={() => void leave()} />
    </>
  );
  return (
    <Screen fill title={destination.label} actions={actions}>
      <Road journey={journey} destination={destination} />
    </Screen>
  );
}
