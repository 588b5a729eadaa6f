import { weekOf } from '@carpool/rules/hours';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { xlsx } from '../../../test/spreadsheets';
import { prepareImport } from './prepare';
import { readPlaces } from './read-places';

const HEADER = ['Nom', 'Catégorie', 'Latitude', 'Longitude', 'Téléphone', 'Horaires', 'Services'];
const ROW = [
  'Cœur d’Étoile',
  'Carburant',
  '6,3654',
  '2,4183',
  '01 97 12 34 56',
  '6h-22h',
  'Essence, Gasoil',
];
const EXPECTED = {
  name: 'Cœur d’Étoile',
  category: 'fuel',
  lat: expect.closeTo(6.3654, 5),
  lng: expect.closeTo(2.4183, 5),
  phone: '+2290197123456',
  hours: weekOf(() => [['06:00', '22:00']]),
  services: ['petrol', 'diesel'],
};

const csv = (...rows) => rows.map((cells) => cells.join(';')).join('\r\n');
const withCells = (changes) => csv(HEADER, Object.assign([...ROW], changes));
const windows1252 = (text) => Buffer.from(text.replace('œ', '\x9c').replace('’', '\x92'), 'latin1');
const geojson = (geometry, rest = {}) => {
  const properties = {
    name: ROW[0],
    amenity: 'fuel',
    phone: ROW[4],
    opening_hours: 'Mo-Su 06:00-22:00',
    services: ['petrol', 'diesel'],
  };
  return JSON.stringify({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', geometry, properties }],
    ...rest,
  });
};
const point = (...coordinates) => ({ type: 'Point', coordinates });
const problemsOf = async (file) => (await prepareImport('places', Buffer.from(file))).problems;

describe('one station, however it was saved', () => {
  test.each(
    Object.entries({
      'Windows-1252': windows1252(csv(HEADER, ROW)),
      'UTF-8 with a mark': `\ufeff${csv(HEADER, ROW)}`,
      'UTF-16 with tabs': Buffer.from(`\ufeff${csv(HEADER, ROW).replaceAll(';', '\t')}`, 'utf16le'),
      'commas and quotes': [HEADER, ROW].map((cells) => `"${cells.join('", "')}"`).join('\n'),
      'a title, gaps and repeats': csv(
        ['sep=', ''],
        ['Stations 2027'],
        [],
        HEADER,
        ['', ''],
        ROW,
        HEADER,
        ROW,
      ),
      'decomposed and padded': csv(
        HEADER,
        ROW.map((cell) => ` ${cell}\u00a0`),
      ).normalize('NFD'),
      'degrees and minutes': withCells({ 2: `6°21'55.44"N`, 3: `2° 25,098' E` }),
      'a phone number that lost its zero': withCells({ 4: '197123456' }),
      'one GPS column': csv(HEADER.toSpliced(2, 2, 'GPS'), ROW.toSpliced(2, 2, '6.3654, 2.4183')),
      'xlsx after a sheet of notes': xlsx({
        Notes: [['Nom', 'Service commercial']],
        Stations: [
          ['Liste'],
          [],
          [null, ...HEADER],
          [null, ...ROW.toSpliced(2, 3, 6.3654, 2.4183, 2290197123456)],
        ],
      }),
      'a closing total': csv(HEADER, ROW, ['Total : 1']),
      'quoted GeoJSON coordinates': geojson(point('2.4183', '6.3654')),
      'a GeoJSON point': geojson(point(2.4183, 6.3654, 12)),
    }),
  )('%s', async (_, file) => {
    const { entries, problems } = await readPlaces(Buffer.from(file));
    expect(problems).toEqual([]);
    expect(entries).toMatchObject([{ entry: EXPECTED }]);
  });
});

test('every sheet with a header is read, and northern Togo lies west of Greenwich', async () => {
  const togo = ['Frontière', 'gaz', '10,7', '0,02 O', '90 11 23 45', 'N/A', '-'];
  const { entries } = await readPlaces(xlsx({ Bénin: [HEADER, ROW], Togo: [HEADER, togo] }));
  expect(entries[1].entry).toMatchObject({ lng: -0.02, phone: '+22890112345', hours: null });
});

describe('a refusal names its cause', () => {
  const farCorner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  test.each([
    [
      { code: 'invalid_coordinate', row: 2, column: 'Latitude', value: '6.365.4' },
      () => withCells({ 2: '6.365.4' }),
    ],
    [{ code: 'swapped_coordinates', row: 2 }, () => withCells({ 2: ROW[3], 3: ROW[2] })],
    [{ code: 'outside_countries', row: 2 }, () => withCells({ 2: '6,45', 3: '3,39' })],
    [
      { code: 'missing_value', row: 4, column: 'Catégorie' },
      () => csv(HEADER, ROW, [], ROW.with(1, '')),
    ],
    [{ code: 'unknown_category', value: 'Pharmacie' }, () => withCells({ 1: 'Pharmacie' })],
    [{ code: 'unknown_service', value: 'Vidange' }, () => withCells({ 6: 'Essence et Vidange' })],
    [{ code: 'missing_value', row: 3 }, () => csv(HEADER, ROW, ['Total', '', '6,4', '2,4'])],
    [{ code: 'invalid_text', row: 2 }, () => withCells({ 0: 'A\0' })],
    [{ code: 'invalid_phone' }, () => withCells({ 4: '2,2902E+12' })],
    [{ code: 'invalid_hours' }, () => withCells({ 5: 'le matin' })],
    [{ code: 'invalid_text', column: 'Nom' }, () => withCells({ 0: 'x'.repeat(121) })],
    [{ code: 'extra_cells', row: 2 }, () => withCells({ 6: 'Essence;Gasoil' })],
    [{ code: 'duplicate_row', row: 3, value: '2' }, () => csv(HEADER, ROW, ROW.with(5, '24/7'))],
    [{ code: 'broken_csv', row: 3 }, () => csv(HEADER, ROW, ROW.with(0, '"A'), ROW)],
    [{ code: 'broken_csv', row: 2 }, () => csv(HEADER, ROW.with(0, '"A'), ROW.with(0, '"B"'))],
    [{ code: 'missing_column', column: 'Longitude' }, () => csv(HEADER.with(3, 'Est'), ROW)],
    [{ code: 'duplicate_column', column: 'nom' }, () => csv([...HEADER, 'nom'], ROW)],
    [{ code: 'empty_file' }, () => csv(HEADER)],
    [{ code: 'old_spreadsheet' }, () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    [{ code: 'unreadable_file' }, () => xlsx({ A: [HEADER, ROW] }).subarray(0, 500)],
    [{ code: 'broken_json' }, () => geojson(point(2.4, 6.4)).slice(0, -2)],
    [{ code: 'invalid_geometry', row: 1 }, () => geojson(null)],
    [{ code: 'wrong_projection', row: 1 }, () => geojson(point(435_000, 703_000))],
    [{ code: 'too_many_rows' }, () => csv(HEADER) + '\n;;;;;;x'.repeat(100_001)],
    [{ code: 'file_too_large' }, () => xlsx({ A: farCorner })],
    [{ code: 'file_too_large' }, () => xlsx({ A: ' '.repeat(101 * 1024 * 1024) })],
    [{ code: 'file_too_large' }, () => `[${'{},'.repeat(3_100_000)}{}]`],
  ])('%j', async (problem, file) => {
    expect(await problemsOf(file())).toMatchObject([problem]);
  });
});

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const files = [csv(HEADER, ROW), geojson(point(2.4, 6.4)), xlsx({ A: [HEADER, ROW] })];
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), damage, async (file, changes) => {
      const bytes = Buffer.from(file);
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      await expect(problemsOf(bytes)).resolves.toBeInstanceOf(Array);
    }),
    { numRuns: 300 },
  );
});
