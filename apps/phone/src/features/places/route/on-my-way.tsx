import type { LngLat, Point } from '@carpool/rules/geo';
import type { Stop } from '@carpool/rules/on-my-way';
import { placeName, type ServiceType } from '@carpool/rules/place';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { Badge } from '../../../ui/badge';
import { PressableBoard } from '../../../ui/board';
import { IconButton } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Sheet } from '../../../ui/sheet';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { shape, space } from '../../../ui/theme';
import { useHeldPlaces } from '../copies';
import { STATUS_TONES } from '../stock';
import { SERVICE_ICONS, useTerms } from '../terms';
import { NoStops, StopCard, WantedChips } from './stops';
import {
  knownService,
  useCountedOn,
  useRunOut,
  useStops,
  useWantedService,
  type RunOut,
} from './use-drive';
import { useT } from './words';

export interface OnMyWayProps {
  route: readonly LngLat[];
  position: Point | null;
  destinationPlaceId?: string;
  service?: ServiceType;
  /** The driver wants to go to this station instead. */
  onChoose: (station: Point & { id: string; name: string; service: ServiceType }) => void;
  /** Called once when the destination runs out, with a sentence to say aloud. */
  onRunOut?: (sentence: string) => void;
}

/** The sheet is read at a stop, and a longer list would be slow to open. */
const LISTED_STOPS = 25;
/** Closer than this, the station is in sight. */
const PASSING_M = 100;

interface RunOutRowProps extends Pick<OnMyWayProps, 'onRunOut'> {
  runOut: RunOut;
  onAccept: (stop: Stop) => void;
  onDismiss: () => void;
}

function RunOutRow({
  runOut: { sentence, next },
  onRunOut,
  onAccept,
  onDismiss,
}: RunOutRowProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const announce = useEffectEvent(() => onRunOut?.(sentence));
  useEffect(() => announce(), []);
  return (
    <Stack row gap="xs" role="alert">
      <PressableBoard
        label={null}
        paint="alarm"
        style={styles.grow}
        faceStyle={styles.row}
        onPress={() => (next ? onAccept(next) : onDismiss())}
      >
        <Icon name="warning" />
        <Stack grow gap="none">
          <Text variant="caption">{sentence}</Text>
          <Text variant="label">
            {next
              ? t('goInstead', {
                  place: placeName(next.place, language),
                  distance: format.distance(next.aheadM),
                })
              : t('noOther')}
          </Text>
        </Stack>
      </PressableBoard>
      <IconButton icon="close" label={t('keepGoing')} onPress={onDismiss} />
    </Stack>
  );
}

/** One line for a driver: the next station on the route, or where to go if theirs has run out. */
export function OnMyWay(props: OnMyWayProps): ReactNode {
  const { route, position, destinationPlaceId, onChoose, onRunOut } = props;
  const t = useT();
  const terms = useTerms();
  const format = useFormat();
  const language = useLanguage();
  const drive = { geometry: route, position };
  const service = knownService(props.service);
  const [type, setType] = useWantedService(service);
  const stops = useStops(drive, type);
  const destination = useHeldPlaces().places.get(destinationPlaceId ?? '');
  const [dismissed, setDismissed] = useState<ServiceType[]>([]);
  const counted = useCountedOn(destination, service).filter((each) => !dismissed.includes(each));
  const runOut = useRunOut(drive, destination, counted);
  const [open, setOpen] = useState(false);

  function choose({ place, service: wanted }: Stop): void {
    setOpen(false);
    const { id, lat, lng } = place;
    if (id !== destinationPlaceId)
      onChoose({ id, lat, lng, name: placeName(place, language), service: wanted.type });
  }

  if (runOut) {
    const dismiss = (): void => setDismissed([...dismissed, runOut.type]);
    return (
      <RunOutRow
        key={runOut.type}
        {...{ runOut, onRunOut }}
        onAccept={choose}
        onDismiss={dismiss}
      />
    );
  }

  const next = stops.find((stop) => stop.service.status !== 'out_of_stock') ?? stops[0];
  function describeNext(): string {
    const service = terms(`service.${type}`);
    if (!next) return t('noneOnTheWay', { service });
    if (next.aheadM < PASSING_M) return t('passing', { service });
    return t('nextStop', { service, distance: format.distance(next.aheadM) });
  }
  return (
    <>
      <PressableBoard label={null} faceStyle={styles.row} onPress={() => setOpen(true)}>
        <Icon name={SERVICE_ICONS[type]} />
        <Stack row wrap grow gap="xs">
          <Stack gap="none" style={styles.words}>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {t('onMyWay')}
            </Text>
            <Text variant="label">{describeNext()}</Text>
          </Stack>
          {next && (
            <Badge
              tone={STATUS_TONES[next.service.status]}
              label={terms(`status.${next.service.status}`)}
            />
          )}
        </Stack>
      </PressableBoard>
      <Sheet tall visible={open} title={t('onMyWay')} onClose={() => setOpen(false)}>
        <WantedChips value={type} onChange={setType} />
        {stops.length === 0 && <NoStops type={type} />}
        {stops.slice(0, LISTED_STOPS).map((stop) => (
          <StopCard
            key={stop.place.id}
            stop={stop}
            isDestination={stop.place === destination}
            onPress={choose}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  // Sends the badge to a line of its own before any word is broken.
  words: { flexGrow: 1, maxWidth: '100%' },
  row: {
    minHeight: shape.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
  },
});
