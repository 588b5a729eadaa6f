import type { LocatedPoint } from '@carpool/rules/carpool/planning';
import type { Point } from '@carpool/rules/geo';
import type { SearchEntry } from '@carpool/rules/place-search';
import { Fragment, useState, type ReactNode } from 'react';
import { useCommon } from '../../i18n/words';
import { usePosition } from '../../platform/use-position';
import { Board } from '../../ui/board';
import { Field } from '../../ui/field';
import type { IconSource } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Rule } from '../../ui/stack';
import { Text } from '../../ui/text';
import { nearestLocality, usePlaceSearch } from '../places/queries';
import { MAIN_CITIES } from './main-places';
import { useRecent } from './recent';
import { useTripWords } from './shared-words';

export interface PlaceHints {
  /** Among namesakes, the nearest to this comes first. The user's position by default. */
  near?: Point;
  /** Offered before anything is typed, instead of recent places and the main cities. */
  suggestions?: LocatedPoint[];
}

interface PlaceSheetProps extends PlaceHints {
  title: string;
  onChoose: (point: LocatedPoint) => void;
  onClose: () => void;
}

type Option = { point: LocatedPoint; icon: IconSource };

function optionOf({ name, city, countryCode, lat, lng, kind }: SearchEntry): Option {
  const label = city && !name.includes(city) ? `${name}, ${city}` : name;
  const icon = kind === 'station' ? 'fuel' : 'pin';
  return { point: { label, lat, lng, country: countryCode }, icon };
}

function useUsualPlaces(suggestions: LocatedPoint[] | undefined): Option[] {
  const { journeys } = useRecent();
  if (suggestions) return suggestions.map((point) => ({ point, icon: 'route' }));
  const all = [
    ...journeys
      .flatMap(({ from, to }) => [from, to])
      .map((point): Option => ({ point, icon: 'clock' })),
    ...MAIN_CITIES.map((point): Option => ({ point, icon: 'pin' })),
  ];
  const labels = all.map(({ point }) => point.label);
  return all.filter(({ point }, index) => labels.indexOf(point.label) === index);
}

/** Autocomplete over the phone's own copy of the place names. */
export function PlaceSheet(props: PlaceSheetProps): ReactNode {
  const { title, near, suggestions, onChoose, onClose } = props;
  const t = useTripWords();
  const common = useCommon();
  const [query, setQuery] = useState('');
  const [ask, setAsk] = useState(false);
  const { position, status } = usePosition({ ask });
  const found = usePlaceSearch(query, near ?? position).map(optionOf);
  const usual = useUsualPlaces(suggestions);
  const typing = query.trim() !== '';
  const options = typing ? found : usual;
  // The neighbourhood stands for the position, which strangers have no need to know.
  const locality = position && !typing && nearestLocality(position);
  const here = locality ? optionOf(locality) : undefined;
  const whyNotHere = ask ? t(status === 'locating' ? 'locating' : 'noPosition') : undefined;

  function choose(option: Option | undefined): void {
    if (!option) return;
    onChoose(option.point);
    onClose();
  }

  return (
    <Sheet visible tall title={title} onClose={onClose}>
      <Field
        labelHidden
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        icon="search"
        label={t('placeQuery')}
        placeholder={t('placeQuery')}
        maxLength={80}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => choose(found[0])}
      />
      {options.length === 0 ? (
        <Text color="textMuted" aria-live="polite">
          {t('noPlace')}
        </Text>
      ) : (
        <Board flush>
          {!typing && (
            <Row
              icon="locate"
              color="link"
              title={t('nearMe')}
              detail={here?.point.label ?? whyNotHere}
              onPress={() => (here ? choose(here) : setAsk(true))}
            />
          )}
          {options.map((option, index) => (
            <Fragment key={index}>
              {(index > 0 || !typing) && <Rule />}
              <Row
                icon={option.icon}
                title={option.point.label}
                detail={common(option.point.country)}
                after={null}
                onPress={() => choose(option)}
              />
            </Fragment>
          ))}
        </Board>
      )}
    </Sheet>
  );
}
