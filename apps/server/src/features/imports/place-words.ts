import type { Language } from '@carpool/rules/language';
import { nameKey } from '@carpool/rules/names';
import type { Category, ServiceType } from '@carpool/rules/place';

/** How an export writes a thing in each language, then the other spellings that an import knows. */
type Words = Record<Language, string> & { also: string };

const words = (fr: string, en: string, also = ''): Words => ({ fr, en, also });

export const COLUMN_WORDS = {
  ref: words('ID', 'ID', 'identifiant ref reference code uuid'),
  name: words(
    'Nom',
    'Name',
    'nomdelastation nomstation nomdulieu stationname placename denomination designation etablissement libelle station lieu place title',
  ),
  brand: words('Marque', 'Brand', 'enseigne compagnie'),
  category: words(
    'Catégorie',
    'Category',
    'typedelieu typedetablissement activite amenity shop type',
  ),
  lat: words('Latitude', 'Latitude', 'lat y'),
  lng: words('Longitude', 'Longitude', 'lng lon long x'),
  position: words('Coordonnées', 'Coordinates', 'coordonneesgps gps latlng latlon latlong'),
  address: words('Adresse', 'Address', 'rue street'),
  phone: words(
    'Téléphone',
    'Phone',
    'tel phonenumber numerodetelephone ndetelephone ntelephone notelephone ntel contactphone mobile',
  ),
  hours: words(
    'Horaires',
    'Hours',
    'horaire horairesdouverture heuresdouverture openinghours heures ouverture',
  ),
  services: words('Services', 'Services', 'service produits products carburants'),
  version: words('Version', 'Version'),
} as const;
export type PlaceField = keyof typeof COLUMN_WORDS;

export const CATEGORY_WORDS: Record<Category, Words> = {
  fuel: words(
    'Carburant',
    'Fuel',
    'carburants station stationservice stationsservice stationservices stationessence stationdessence essence fuelstation petrolstation gasstation',
  ),
  car_wash: words(
    'Lavage',
    'Car wash',
    'lavageauto lavageautomoto lavagevoiture stationdelavage wash',
  ),
  gas: words('Gaz', 'Gas', 'depotdegaz depotgaz ventedegaz gazdomestique gasseller'),
  garage: words('Garage', 'Garage', 'garageauto mecanique mecanicien carrepair motorcyclerepair'),
  other: words('Autre', 'Other', 'autres divers serviceauto carservice tyres compressedair'),
};

export const SERVICE_WORDS: Record<ServiceType, Words> = {
  petrol: words(
    'Essence',
    'Petrol',
    'super sansplomb supersansplomb essencesuper gasoline sp91 sp95',
  ),
  diesel: words('Gasoil', 'Diesel', 'gazole gazoil'),
  gas_cylinder: words(
    'Gaz',
    'Gas',
    'gascylinder gascylinders bouteilledegaz bouteillesdegaz gazdomestique butane',
  ),
  wash: words('Lavage', 'Wash', 'carwash lavageauto'),
  air: words('Gonflage', 'Air', 'aircomprime'),
  other: words('Autre', 'Other', 'autres divers'),
};

/** Every spelling of each thing, as `nameKey` writes it. */
export function spellings<Key extends string>(table: Record<Key, Words>): Record<Key, string[]> {
  const entries = Object.entries<Words>(table).map(([key, { fr, en, also }]) => [
    key,
    [fr, en, ...also.split(' ')].map(nameKey).filter(Boolean),
  ]);
  return Object.fromEntries(entries) as Record<Key, string[]>;
}

/** Finds the thing that a word stands for. */
export function meaningIn<Key extends string>(
  table: Record<Key, Words>,
): (typed: string) => Key | undefined {
  const meanings = new Map(
    Object.entries<string[]>(spellings(table)).flatMap(([key, all]) =>
      all.map((spelling) => [spelling, key as Key] as const),
    ),
  );
  return (typed) => meanings.get(nameKey(typed));
}
