import type { Stop } from '@carpool/rules/on-my-way';
import { SERVICE_TYPES, type ServiceType } from '@carpool/rules/place';
import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/banner';
import { Chip, ChipRow } from '../../../ui/chip';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useServerNow } from '../../../ui/use-server-now';
import { PlaceCard } from '../place-card';
import { useTerms } from '../terms';
import type { RunOut } from './use-drive';
import { useT } from './words';

/** Closer than this, a station's forecourt opens on the road. */
const ROADSIDE_M = 60;

interface StopCardProps {
  stop: Stop;
  isDestination?: boolean;
  onPress: (stop: Stop) => void;
}

export function StopCard({ stop, isDestination, onPress }: StopCardProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { place, service, aheadM, offsetM } = stop;
  let detail: string | undefined;
  if (isDestination) detail = t('destination');
  else if (offsetM === null) detail = t('straight');
  else
    detail =
      offsetM < ROADSIDE_M
        ? t('onTheRoad')
        : t('offTheRoad', { distance: format.distance(offsetM) });
  return (
    <PlaceCard
      {...{ place, detail }}
      distanceM={aheadM}
      only={service.type}
      nowMs={useServerNow()}
      onPress={() => onPress(stop)}
    />
  );
}

interface WantedChipsProps {
  value: ServiceType;
  onChange: (type: ServiceType) => void;
}

export function WantedChips({ value, onChange }: WantedChipsProps): ReactNode {
  const terms = useTerms();
  return (
    <ChipRow bleed>
      {SERVICE_TYPES.filter((type) => type !== 'other').map((type) => (
        <Chip
          key={type}
          role="radio"
          label={terms(`service.${type}`)}
          selected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}

export function NoStops({ type }: { type: ServiceType }): ReactNode {
  const service = useTerms()(`service.${type}`);
  return <Text color="textMuted">{useT()('noneOnTheWay', { service })}</Text>;
}

/** Says that the destination has run out, and shows where to go instead. */
export function RunOutOffer({
  runOut,
  onPress,
}: { runOut: RunOut } & Pick<StopCardProps, 'onPress'>): ReactNode {
  const t = useT();
  const { sentence, next } = runOut;
  return (
    <Stack gap="sm">
      <Banner tone="alarm" title={sentence} text={t(next ? 'offer' : 'noOther')} />
      {next && <StopCard stop={next} onPress={onPress} />}
    </Stack>
  );
}
