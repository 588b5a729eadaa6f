import { TERMS } from '@carpool/contract/terms';
import type { Language } from '@carpool/rules/language';
import type { Category, ServiceStatus, ServiceType } from '@carpool/rules/place';
import { defineCatalogue } from '../../i18n/catalogue';
import type { IconName } from '../../ui/icons';

type Key = `category.${Category}` | `service.${ServiceType}` | `status.${ServiceStatus}`;

function termsIn(language: Language): Record<Key, string> {
  const { categories: category, services: service, statuses: status } = TERMS[language];
  const entries = Object.entries({ category, service, status }).flatMap(([kind, names]) =>
    Object.entries(names).map(([key, name]) => [`${kind}.${key}`, name]),
  );
  return Object.fromEntries(entries) as Record<Key, string>;
}

/** The names of categories, services and statuses, which the Station area shares. */
export const { useT: useTerms } = defineCatalogue('place-terms', {
  en: {
    ...termsIn('en'),
    'stock.available': '{{service}} available',
    'stock.out_of_stock': '{{service}} out of stock',
    stale: 'not recently confirmed',
    sample: 'Sample',
  },
  fr: {
    ...termsIn('fr'),
    'stock.available': '{{service}} disponible',
    'stock.out_of_stock': '{{service}} en rupture',
    stale: 'non confirmé récemment',
    sample: 'Exemple',
  },
});

export const CATEGORY_ICONS: Record<Category, IconName> = {
  fuel: 'fuel',
  car_wash: 'wash',
  gas: 'gas',
  garage: 'garage',
  other: 'shop',
};

export const SERVICE_ICONS: Record<ServiceType, IconName> = {
  petrol: 'fuel',
  diesel: 'drop',
  gas_cylinder: 'gas',
  wash: 'wash',
  air: 'air',
  other: 'shop',
};
