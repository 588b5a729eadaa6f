import { distanceM } from '@carpool/rules/geo';
import { ranOutOf, type Stop } from '@carpool/rules/on-my-way';
import type { Place, ServiceType } from '@carpool/rules/place';
import { useEffect, type ReactNode } from 'react';
import { useRoute } from '../../../api/route-provider';
import { usePosition } from '../../../platform/use-position';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { useNow } from '../../../ui/use-now';
import { usePreferences, type HandOff } from '../preferences';
import { usePlace } from '../use-place';
import { handOff } from './navigate';
import { RunOutOffer } from './stops';
import { useRunOut } from './use-drive';
import { useT } from './words';

/** This close, the driver can see for themselves. */
const ARRIVED_M = 150;

const forget = (): void => usePreferences.setState({ handOff: null });

function RunOutSheet({ place, counted }: { place: Place; counted: ServiceType[] }): ReactNode {
  const t = useT();
  const { position, status } = usePosition();
  const { route } = useRoute(position && [position, place]);
  const runOut = useRunOut({ geometry: route?.geometry, position }, place, counted);
  const arrived = !!position && distanceM(position, place) < ARRIVED_M;
  useEffect(() => {
    if (arrived) forget();
  }, [arrived]);
  if (!runOut || arrived || status === 'locating') return null;

  const { next } = runOut;
  const go = (stop: Stop): void =>
    void handOff({ place: stop.place, service: runOut.type, from: position });
  return (
    <Sheet visible title={t('ranOutTitle')} onClose={forget}>
      <RunOutOffer runOut={runOut} onPress={go} />
      {next && <Button label={t('goThere')} icon="navigate" onPress={() => go(next)} />}
      <Button label={t('keepGoing')} variant="secondary" onPress={forget} />
    </Sheet>
  );
}

/** Tells a driver who comes back from the maps app, on any screen, that their station has run out. */
export function HandOffWatch({ placeId, counted, untilMs }: HandOff): ReactNode {
  const { place } = usePlace(placeId);
  const over = useNow() > untilMs;
  useEffect(() => {
    if (over) forget();
  }, [over]);
  return !over && place && ranOutOf(place, counted) ? (
    <RunOutSheet place={place} counted={counted} />
  ) : null;
}
