import { placeName, type Place, type ServiceType } from '@carpool/rules/place';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Badge } from '../../ui/badge';
import { PressableBoard } from '../../ui/board';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { makeStyles, space } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { OpenNow } from './open-now';
import { Stock } from './stock';
import { useTerms } from './terms';

interface PlaceCardProps {
  place: Place;
  distanceM: number | null;
  nowMs: number;
  /** Shows the stock of this service alone. */
  only?: ServiceType;
  /** Replaces the category and locality. */
  detail?: string;
  selected?: boolean;
  onPress: () => void;
}

export function PlaceCard(props: PlaceCardProps): ReactNode {
  const { place, distanceM, nowMs, only, selected, onPress } = props;
  const styles = useStyles();
  const terms = useTerms();
  const format = useFormat();
  const large = useLargeText();
  // An unnamed place already carries its locality in its title.
  const where = place.unnamed ? place.city : place.locality;
  const detail =
    props.detail ?? [terms(`category.${place.category}`), where].filter(Boolean).join(' · ');
  return (
    <PressableBoard
      label={null}
      testID="place-card"
      faceStyle={[styles.face, selected && styles.selected]}
      onPress={onPress}
    >
      <Stack row={!large} align="flex-start" gap={large ? 'none' : 'sm'}>
        <Text variant="title" style={!large && styles.name}>
          {placeName(place, useLanguage())}
        </Text>
        {distanceM !== null && <Text variant="figure">{format.distance(distanceM)}</Text>}
      </Stack>
      <Text variant="caption" color="textMuted" style={styles.facts}>
        {detail} · <OpenNow brief place={place} nowMs={nowMs} />
      </Text>
      <Stock services={place.services.filter(({ type }) => !only || type === only)} nowMs={nowMs}>
        {place.sample && <Badge tone="notice" label={terms('sample')} />}
      </Stock>
    </PressableBoard>
  );
}

const useStyles = makeStyles((colors) => ({
  face: { gap: space.xs, paddingVertical: 10 },
  selected: { borderColor: colors.link, borderLeftWidth: space.sm },
  name: { flex: 1 },
  facts: { marginTop: -space.xs },
}));
