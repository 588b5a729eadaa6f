// Model-written from general knowledge, and not surveyed: every position here is approximate.
import type { Country } from '@carpool/rules/country';

/** GeoNames' spelling, and the one on road signs. */
export const SPELLINGS: Record<string, string> = {
  Adjaouèrè: 'Adja-Ouèrè',
  Adjohon: 'Adjohoun',
  Afanyangan: 'Afagnan',
  Banté: 'Bantè',
  Bembèrèkè: 'Bembéréké',
  Cové: 'Covè',
  'Dassa-Zoumè': 'Dassa-Zoumé',
  Djakotomé: 'Djakotomey',
  Godomè: 'Godomey',
  Kopargo: 'Copargo',
  Missérété: 'Akpro-Missérété',
  Ndali: "N'Dali",
  Ouessé: 'Ouèssè',
  Péhonko: 'Péhunco',
  Pobé: 'Pobè',
  Savé: 'Savè',
  Semi: 'Sèmè-Kpodji',
  Sinkassé: 'Cinkassé',
  'So-Ava': 'Sô-Ava',
  Toukountouna: 'Toucountouna',
};

export type Spot = [name: string, lat: number, lng: number];

/** Towns that GeoNames lacks or misplaces. One of these replaces any of the same name. */
export const OTHER_TOWNS: Record<Country, Spot[]> = {
  BJ: [
    ['Azovè', 6.95, 1.7],
    ['Dassa-Zoumé', 7.78, 2.185],
    ['Hillacondji', 6.242, 1.635],
    ['Kouandé', 10.33, 1.69],
    ['Kraké', 6.38, 2.7],
  ],
  TG: [['Agbodrafo', 6.205, 1.48]],
};

/** Shown first in a search, and from furthest away on the map. */
export const MAIN_CITIES = new Set([
  ...['Cotonou', 'Porto-Novo', 'Abomey-Calavi', 'Parakou', 'Bohicon', 'Abomey', 'Djougou'],
  ...['Natitingou', 'Kandi', 'Malanville', 'Lokossa', 'Ouidah', 'Dassa-Zoumé'],
  ...['Lomé', 'Sokodé', 'Kara', 'Kpalimé', 'Atakpamé', 'Dapaong', 'Tsévié', 'Aného'],
]);

export const NEIGHBOURHOODS: { city: string; country: Country; spots: Spot[] }[] = [
  {
    city: 'Cotonou',
    country: 'BJ',
    spots: [
      ['Agla', 6.378, 2.368],
      ['Aïdjèdo', 6.38, 2.425],
      ['Akpakpa', 6.37, 2.452],
      ['Cadjèhoun', 6.36, 2.398],
      ['Dantokpa', 6.372, 2.434],
      ['Fidjrossè', 6.356, 2.365],
      ['Ganhi', 6.355, 2.436],
      ['Gbégamey', 6.364, 2.409],
      ['Haie Vive', 6.355, 2.396],
      ['Houéyiho', 6.368, 2.388],
      ['Jéricho', 6.376, 2.426],
      ['Jonquet', 6.362, 2.426],
      ['Kouhounou', 6.386, 2.384],
      ['Mènontin', 6.392, 2.372],
      ['Sainte-Rita', 6.382, 2.406],
      ['Vèdoko', 6.377, 2.39],
      ['Zogbo', 6.392, 2.392],
      ['Zongo', 6.36, 2.424],
    ],
  },
  {
    city: 'Porto-Novo',
    country: 'BJ',
    spots: [
      ['Attakè', 6.482, 2.635],
      ['Djassin', 6.48, 2.602],
      ['Djègan-Kpèvi', 6.495, 2.648],
      ['Dowa', 6.505, 2.6],
      ['Houinmè', 6.487, 2.622],
      ['Kandévié', 6.483, 2.627],
      ['Ouando', 6.507, 2.614],
      ['Tokpota', 6.495, 2.605],
    ],
  },
  {
    city: 'Lomé',
    country: 'TG',
    spots: [
      ['Adakpamé', 6.172, 1.285],
      ['Adidogomé', 6.185, 1.165],
      ['Agbalépédogan', 6.195, 1.2],
      ['Agoè', 6.23, 1.205],
      ['Akodésséwa', 6.155, 1.267],
      ['Amoutivé', 6.138, 1.228],
      ['Baguida', 6.162, 1.325],
      ['Bè', 6.14, 1.243],
      ['Déckon', 6.131, 1.224],
      ['Djidjolé', 6.172, 1.193],
      ['Hédzranawoé', 6.182, 1.243],
      ['Kégué', 6.2, 1.242],
      ['Kodjoviakopé', 6.12, 1.206],
      ['Nyékonakpoè', 6.132, 1.206],
      ['Tokoin', 6.152, 1.218],
      ['Totsi', 6.187, 1.188],
    ],
  },
];
