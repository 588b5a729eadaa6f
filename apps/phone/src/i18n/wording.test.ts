import { ApiError, NetworkError } from '@carpool/contract/errors';
import { defineCatalogue } from './catalogue';
import { errorText } from './errors';
import { currentFormat, type Format } from './format';
import { useLanguageChoice } from './language';

const NOW = Date.parse('2027-01-08T22:30:00Z');
const ago = (minutes: number) => NOW - minutes * 60_000;

function inBoth(say: () => string) {
  return (['fr', 'en'] as const).map((choice) => {
    useLanguageChoice.setState({ choice });
    return say().replaceAll('\u00a0', ' ');
  });
}

test.each<[french: string, english: string, (format: Format) => string]>([
  ['2 500 FCFA', '2 500 FCFA', (f) => f.money(2500)],
  ['100 FCFA', '100 FCFA', (f) => f.money(100)],
  ['990 m', '990 m', (f) => f.distance(994)],
  ['1,0 km', '1.0 km', (f) => f.distance(995)],
  ['10 km', '10 km', (f) => f.distance(9950)],
  ['1 min', '1 min', (f) => f.duration(5)],
  ['1 h', '1 h', (f) => f.duration(3590)],
  ['3 h 05', '3 h 05', (f) => f.duration(11_100)],
  ['à l’instant', 'just now', (f) => f.age(ago(-3), NOW)],
  ['il y a 59 min', '59 min ago', (f) => f.age(ago(59), NOW)],
  ['il y a 25 h', '25 h ago', (f) => f.age(ago(25 * 60), NOW)],
  ['il y a 2 j', '2 d ago', (f) => f.age(ago(48 * 60), NOW)],
  ['00:30', '00:30', (f) => f.time(ago(-60), 'BJ')],
  ['23:30', '23:30', (f) => f.time(ago(-60), 'TG')],
  ['Demain', 'Tomorrow', (f) => f.day(ago(-60), 'BJ', NOW)],
  ['Aujourd’hui', 'Today', (f) => f.day(ago(-60), 'TG', NOW)],
  ['lun. 11 janv.', 'Mon 11 Jan', (f) => f.day('2027-01-11T07:00:00Z', 'BJ', NOW)],
])('reads %s in French and %s in English', (french, english, say) => {
  expect(inBoth(() => say(currentFormat()))).toEqual([french, english]);
});

test('plurals follow each language, and people’s text stays as typed', () => {
  const { t } = defineCatalogue('sample', {
    en: { seats_one: '{{count}} seat', seats_other: '{{count}} seats', call: 'Call {{name}}?' },
    fr: {
      seats_one: '{{count}} place',
      seats_other: '{{count}} places',
      call: 'Appeler {{name}} ?',
    },
  });
  expect(inBoth(() => t('seats', { count: 0 }))).toEqual(['0 place', '0 seats']);
  expect(inBoth(() => t('seats', { count: 2 }))).toEqual(['2 places', '2 seats']);
  const name = "N'Dali <b> $& $t(seats) {{name}}";
  expect(inBoth(() => t('call', { name }))).toEqual([`Appeler ${name} ?`, `Call ${name}?`]);
});

test('errors are worded by their code, never in the server’s words', () => {
  expect(inBoth(() => errorText(new NetworkError()))).toEqual([
    'Pas de connexion, réessayez',
    'No connection, try again',
  ]);
  const unknown = new ApiError('added_later' as never, { message: 'relation does not exist' });
  expect(inBoth(() => errorText(unknown))[1]).toBe('Something went wrong, try again');
});
