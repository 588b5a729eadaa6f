import { toQueryPoint } from '@carpool/contract/shapes';
import { distanceM } from '@carpool/rules/geo';
import type { SearchEntry } from '@carpool/rules/place-search';
import { useDeferredValue, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useCommon } from '../../i18n/words';
import { usePosition } from '../../platform/use-position';
import { Board } from '../../ui/board';
import { IconSquare } from '../../ui/icon';
import { useNavigation } from '../../ui/navigation';
import { Row } from '../../ui/row';
import { Rule } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-large-text';
import { useHeldPlaces } from './copies';
import type { PlacesParams } from './list/params';
import { CATEGORY_ICONS } from './terms';
import { usePlaceSearch } from './use-place-search';
import { useT } from './words';

export interface SuggestionsProps {
  query: string;
  /** Takes a search or a town instead of opening a new list for it. */
  onSearch?: (params: PlacesParams) => void;
  /** A place was chosen, and is opening. */
  onLeave?: () => void;
}

const SHOWN = 6;

/** Towns to look around and places to open, as the user types. */
export function Suggestions({ query, onSearch, onLeave }: SuggestionsProps): ReactNode {
  const t = useT();
  const common = useCommon();
  const format = useFormat();
  const navigation = useNavigation();
  const large = useLargeText();
  const { position } = usePosition();
  const { places } = useHeldPlaces();
  const entries = usePlaceSearch(useDeferredValue(query), position, SHOWN);
  const search = onSearch ?? ((params: PlacesParams) => navigation.navigate('Places', params));

  function choose(entry: SearchEntry): void {
    Keyboard.dismiss();
    if (!entry.placeId) return search({ town: entry.name, at: toQueryPoint(entry) });
    onLeave?.();
    navigation.navigate('PlaceDetail', { id: entry.placeId });
  }

  return (
    <Board flush role="group" aria-label={t('suggestions')}>
      {entries.map((entry) => {
        const place = entry.placeId ? places.get(entry.placeId) : undefined;
        const city = entry.city === entry.name ? [] : [entry.city];
        const where = [...city, common(entry.countryCode)].join(', ');
        const distance = position && format.distance(distanceM(position, entry));
        return (
          <View key={entry.placeId ?? `${entry.name} ${toQueryPoint(entry)}`}>
            <Row
              title={entry.name}
              detail={large && distance ? `${where} · ${distance}` : where}
              before={
                <IconSquare
                  size={36}
                  name={place ? CATEGORY_ICONS[place.category] : 'pin'}
                  paint={place ? 'sun' : 'lagoon'}
                />
              }
              after={
                !large &&
                distance && (
                  <Text variant="label" color="textMuted">
                    {distance}
                  </Text>
                )
              }
              onPress={() => choose(entry)}
            />
            <Rule />
          </View>
        );
      })}
      <Row
        icon="search"
        color="link"
        title={t('searchFor', { query: query.trim() })}
        onPress={() => search({ query: query.trim() })}
      />
    </Board>
  );
}
