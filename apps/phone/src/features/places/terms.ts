import type { Category, ServiceType } from '@carpool/rules/place';
import { defineCatalogue } from '../../i18n/catalogue';
import type { IconName } from '../../ui/icons';

/** The names of categories, services and statuses, which the Station area shares. */
export const { useT: useTerms } = defineCatalogue('place-terms', {
  en: {
    'category.fuel': 'Fuel',
    'category.car_wash': 'Car wash',
    'category.gas': 'Gas',
    'category.garage': 'Garage',
    'category.other': 'Other',
    'service.petrol': 'Petrol',
    'service.diesel': 'Diesel',
    'service.gas_cylinder': 'Gas cylinder',
    'service.wash': 'Wash',
    'service.air': 'Air',
    'service.other': 'Other service',
    'status.available': 'Available',
    'status.out_of_stock': 'Out of stock',
    'status.unconfirmed': 'Not confirmed',
    'stock.available': '{{service}} available',
    'stock.out_of_stock': '{{service}} out of stock',
    stale: 'not recently confirmed',
    sample: 'Sample',
  },
  fr: {
    'category.fuel': 'Carburant',
    'category.car_wash': 'Lavage',
    'category.gas': 'Gaz',
    'category.garage': 'Garage',
    'category.other': 'Autre',
    'service.petrol': 'Essence',
    'service.diesel': 'Gasoil',
    'service.gas_cylinder': 'Bouteille de gaz',
    'service.wash': 'Lavage',
    'service.air': 'Gonflage',
    'service.other': 'Autre service',
    'status.available': 'Disponible',
    'status.out_of_stock': 'En rupture',
    'status.unconfirmed': 'Non confirmé',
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
