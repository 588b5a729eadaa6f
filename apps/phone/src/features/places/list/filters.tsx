import { CATEGORIES, SERVICE_TYPES, USUAL_SERVICES, type ServiceType } from '@carpool/rules/place';
import type { PlaceFilter } from '@carpool/rules/place-filter';
import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Chip, ChipRow } from '../../../ui/chip';
import { space } from '../../../ui/theme';
import { CATEGORY_ICONS, useTerms } from '../terms';
import { useT as usePlacesT } from '../words';
import type { ListRequest } from './use-request';
import { useT } from './words';

interface FiltersProps {
  request: ListRequest;
  onChange: (request: ListRequest) => void;
}

export function CategoryChips({ request, onChange }: FiltersProps): ReactNode {
  const t = useT();
  const terms = useTerms();
  const { category: chosen, available } = request.filter;
  const row = useRef<ScrollView>(null);
  // Home's last chips would otherwise open a list whose own chip is off the screen.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    row.current?.scrollTo({ x: Math.max(0, layout.x - 3 * space.xxl), animated: false });
  return (
    <ChipRow ref={row}>
      {[undefined, ...CATEGORIES].map((category) => (
        <View key={category ?? 'all'} onLayout={category === chosen ? reveal : undefined}>
          <Chip
            role="radio"
            label={category ? terms(`category.${category}`) : t('all')}
            icon={category && CATEGORY_ICONS[category]}
            selected={category === chosen}
            onPress={() => onChange({ ...request, filter: { category, available } })}
          />
        </View>
      ))}
    </ChipRow>
  );
}

/** A category with a single service needs no chip for it. */
function servicesToOffer({ category, service }: PlaceFilter): ServiceType[] {
  const usual = category
    ? USUAL_SERVICES[category]
    : SERVICE_TYPES.filter((type) => type !== 'other');
  return [...new Set([...(usual.length > 1 ? usual : []), ...(service ? [service] : [])])];
}

export function ServiceChips({ request, onChange }: FiltersProps): ReactNode {
  const t = useT();
  const terms = useTerms();
  const places = usePlacesT();
  const { filter, name, town } = request;
  const refine = (changes: PlaceFilter): void =>
    onChange({ ...request, filter: { ...filter, ...changes } });
  return (
    <ChipRow>
      {town && (
        <Chip
          selected
          icon="close"
          label={places('around', { town: town.name })}
          onPress={() => onChange({ filter, name })}
        />
      )}
      {name && (
        <Chip
          selected
          icon="close"
          label={t('named', { name })}
          onPress={() => onChange({ filter, town })}
        />
      )}
      <Chip
        role="checkbox"
        label={t('available')}
        selected={filter.available}
        onPress={() => refine({ available: !filter.available })}
      />
      {servicesToOffer(filter).map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={terms(`service.${type}`)}
          selected={type === filter.service}
          onPress={() => refine({ service: type === filter.service ? undefined : type })}
        />
      ))}
    </ChipRow>
  );
}
