import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/clients';
import { createStation, makeManager, serviceAt } from '../../../test/places';
import { useTestServer } from '../../../test/server';
import { importPlaces } from '../places/service';
import { importFiles } from './command';

const server = useTestServer();

const HEADER = 'Code;Nom;Catégorie;Latitude;Longitude;Téléphone;Gérant';
const ETOILE = '1;Station Étoile;Carburant;6,3654;2,4183;97123456;X';
const LAVAGE = '2;Lavage du Port;Lavage;6,14;1,23;;Y';
const table = (...rows) => [HEADER, ...rows].join('\r\n');
const upload = (text, kind = 'places') => ({ params: { kind }, file: new Blob([text]) });
const stored = async () => (await server.api.nearbyPlaces({ query: { lat: 6.3, lng: 2.4 } })).items;
const names = async () => (await stored()).map(({ name }) => name);

test('a file is previewed, imported whole or not at all, and adds nothing on repeat', async () => {
  const { api } = await server.admin();
  const faulty = upload(table(ETOILE, LAVAGE.replace('6,14', 'six')));
  expect(await api.previewImport(faulty)).toMatchObject({
    counts: { added: 1 },
    problems: [{ code: 'invalid_coordinate', row: 3, column: 'Latitude', value: 'six' }],
    ignoredColumns: ['Gérant'],
    rows: [{ row: 2, action: 'added', name: 'Station Étoile', category: 'fuel' }],
  });
  expect(await refusal(api.importFile(faulty))).toBe('import_refused');
  await api.previewImport(upload(table(ETOILE, LAVAGE)));
  expect(await stored()).toEqual([]);

  const live = await server.live({ topics: ['catalogue'] });
  expect((await api.importFile(upload(table(ETOILE, LAVAGE)))).counts.added).toBe(2);
  await live.next('catalogue_changed');
  const first = await stored();
  expect(first).toMatchObject([
    { phone: '+2290197123456', services: [{ type: 'petrol' }, { type: 'diesel' }] },
    { country: 'TG', services: [{ type: 'wash', status: 'unconfirmed' }] },
  ]);
  expect((await api.importFile(upload(table(LAVAGE, ETOILE)))).counts.unchanged).toBe(2);
  expect(await stored()).toEqual(first);
});

test('a code follows a renamed place, but does not capture another file’s', async () => {
  const { api } = await server.admin();
  await api.importFile(upload(table(ETOILE)));
  await api.importFile(upload(table(ETOILE.replace('Étoile', 'Soleil'))));
  await api.importFile(upload(table('1;Station Nord;Carburant;9,34;2,63;;')));
  expect(await names()).toEqual(['Station Soleil', 'Station Nord']);
});

test('a file completes a mapped place and overrules the map, but not a person', async () => {
  const { api } = await server.admin();
  const mapped = {
    sourceId: 'osm:n1',
    name: 'STATION ETOILE',
    category: 'fuel',
    lat: 6.3655,
    lng: 2.4183,
    phone: null,
  };
  const importMap = () =>
    server.platform.store.transact((tx) =>
      importPlaces(tx, [mapped], { countries: ['BJ'], localities: [] }),
    );
  await importMap();
  expect((await api.importFile(upload(table(ETOILE)))).counts.updated).toBe(1);
  await importMap();
  const [place] = await stored();
  expect(place).toMatchObject({ name: 'Station Étoile', phone: '+2290197123456' });

  await api.updatePlace({ params: { id: place.id }, body: { name: 'Oryx Ganhi' } });
  expect(await api.importFile(upload(table(ETOILE)))).toMatchObject({
    counts: { unchanged: 1 },
    kept: 1,
  });
  expect(await names()).toEqual(['Oryx Ganhi']);
});

test.each(['fr', 'en'])(
  'an export in %s holds no formula and imports back unchanged',
  async (language) => {
    const admin = await server.admin();
    const texts = [
      '=SUM(A1)',
      "'=1",
      '+229; -2,@x',
      'N/A',
      '"Chez"  Afi\nRue 2',
      'E\u0301',
      '-',
      '',
    ];
    for (const [i, text] of texts.entries()) {
      const hours = i % 2 ? null : { fri: [['06:00', '02:00']] };
      const fields = { name: text, brand: text, address: text, hours, phone: '+22890112345' };
      await createStation(admin, {
        ...fields,
        lat: 10.7,
        lng: -0.02,
        ...(i > 3 && { services: [] }),
      });
    }
    const before = await stored();

    const file = await admin.api.exportPlaces({ query: { language } });

    const rows = parse(await file.text(), { delimiter: language === 'fr' ? ';' : ',', bom: true });
    expect(rows).toHaveLength(texts.length + 1);
    expect(rows.flat().filter((cell) => /^[=+@]|^-(?!0[.,]02)/.test(cell))).toEqual([]);
    const report = await admin.api.importFile({ params: { kind: 'places' }, file });
    expect(report).toMatchObject({ counts: { added: 0, updated: 0 }, kept: 0 });
    expect(await stored()).toEqual(before);
  },
);

test('an edited export changes what it saw, and leaves what changed after it', async () => {
  const admin = await server.admin();
  const place = await createStation(admin, { address: 'Rue 12' });
  const exported = await (await admin.api.exportPlaces()).text();
  const manager = await makeManager(admin, await server.user(), place);
  await manager.api.removeService({ params: serviceAt(place, 'petrol') });

  for (const name of ['Station B', 'Station C']) {
    await admin.api.importFile(upload(exported.replace('Station A', name).replace('Rue 12', '')));
    expect(await stored()).toMatchObject([{ name, address: '', services: [{ type: 'diesel' }] }]);
  }
});

test('zones come from GeoJSON, each part of a multi-line as its own', async () => {
  const { api } = await server.admin();
  const road = (lat) => [
    [2.4, lat],
    [2.41, lat],
  ];
  const file = (...features) =>
    upload(JSON.stringify({ type: 'FeatureCollection', features }), 'zones');
  const zone = (properties, type, coordinates) => ({ properties, geometry: { type, coordinates } });
  const school = zone({ Nom: 'École', Limite: '30 km/h' }, 'MultiLineString', [
    road(6.37),
    road(6.38),
  ]);

  const { problems } = await api.previewImport(
    file(
      zone({ maxspeed: '30 mph' }, 'LineString', road(6.39)),
      zone({ limitKmh: 50 }, 'Point', [2.4, 6.4]),
      zone(
        { limitKmh: 50 },
        'LineString',
        road(6.39).map((it) => it.toReversed()),
      ),
      school,
      zone({ limitKmh: 50 }, 'LineString', road(6.37)),
    ),
  );
  expect(problems.map(({ row, code }) => `${row} ${code}`)).toEqual([
    '1 invalid_limit',
    '2 invalid_geometry',
    '3 swapped_coordinates',
    '5 duplicate_row',
  ]);
  expect((await api.importFile(file(school))).counts.added).toBe(2);
  expect((await api.importFile(file(school))).counts.unchanged).toBe(2);
  expect((await server.api.syncZones()).items).toMatchObject([{ limitKmh: 30 }, { limitKmh: 30 }]);
});

test('the command imports all of its files or none, and says why', async () => {
  const save = async (name, text) => {
    await writeFile(join(server.sandbox.dataDir, name), text);
    return join(server.sandbox.dataDir, name);
  };
  const [a, b] = [await save('a.csv', table(ETOILE)), await save('b.csv', table(ETOILE, LAVAGE))];
  const bad = await save('bad.csv', table(LAVAGE.replace(';Lavage;', ';Bar;')));
  const said = [];
  const run = (files, preview = false) =>
    importFiles(server.platform, {
      kind: 'places',
      files,
      preview,
      say: (line) => said.push(line),
    });

  await expect(run([a, bad])).rejects.toThrow(/bad\.csv: Row 2, Catégorie: Expected fuel.*"Bar"/);
  await expect(run([`${a}.missing`])).rejects.toThrow('Cannot read');
  await run([a], true);
  expect(said.at(-1)).toContain('Row 2: added, "Station Étoile", fuel');
  expect(await stored()).toEqual([]);

  await run([a, b]);
  expect(said.at(-1)).toContain('b.csv: 1 added, 0 updated, 1 unchanged');
  expect(await names()).toEqual(['Station Étoile', 'Lavage du Port']);
});
