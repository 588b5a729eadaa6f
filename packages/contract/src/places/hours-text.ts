import { WEEKDAYS, type Hours, type Interval, type Weekday } from '@carpool/rules/hours';
import type { Language } from '@carpool/rules/language';
import { nameKey } from '@carpool/rules/names';
import { TERMS } from '../terms';
import { hoursInput } from './schemas';

const CLOSED: Record<Language, string> = { fr: 'Fermé', en: 'Closed' };
const MAX_LENGTH = 1000;

export const formatDay = (intervals: Interval[]): string =>
  intervals.map((interval) => interval.join('-')).join(', ');

/** `Lun-Ven 06:00-12:00, 14:00-22:00; Sam 08:00-12:00` */
export function formatHours(hours: Hours, language: Language): string {
  const days = WEEKDAYS.map((day) => formatDay(hours[day]));
  const names = WEEKDAYS.map((day) => TERMS[language].weekdays[day].slice(0, 3));
  const rules = days.flatMap((times, first) => {
    if (times === '' || times === days[first - 1]) return [];
    let last = first;
    while (days[last + 1] === times) last++;
    return `${names[first]}${last > first ? `-${names[last]}` : ''} ${times}`;
  });
  return rules.join('; ') || CLOSED[language];
}

const DAY = String.raw`\p{L}{2,9}\b\.?`;
const TIME = String.raw`(\d\d?)\s*(?:[:h.]\s*(\d\d)(?::00)?\s*h?|h(?:eures?)?|(?=[ap]m))\s*([ap]m)?`;
const TO = String.raw`\s*(?:[-\u2010-\u2015\u2212]|à|au?\b|to\b)\s*`;

/** Tried in order at each point of the text. */
const PHRASES = Object.entries({
  filler: String.raw`[\s;,:/|&.]+|(?:ouverte?|open|de|du|le|et|and|from|ph\s+off)\b`,
  everyDay: String.raw`7\s*j?(?:ours)?\s*(?:/|sur)\s*7j?|tous les jours|tlj|daily|every day`,
  allDay: String.raw`24\s*h?(?:eures)?\s*(?:/|sur)\s*(?:24h?|7)|24\s*h(?:ours|eures)?(?!\w)|h24|non.stop`,
  closed: String.raw`ferm[eé]e?|closed|off\b`,
  times: TIME + TO + TIME,
  days: `(${DAY})(?:${TO}(${DAY}))?`,
}).map(([kind, pattern]) => ({ kind, pattern: new RegExp(pattern, 'uy') }));

function dayOf(typed = ''): number {
  const key = nameKey(typed).replace(/(?<=.{5})s$/, '');
  const found = Object.values(TERMS).map(({ weekdays }) =>
    WEEKDAYS.findIndex((day) => weekdays[day].toLowerCase().startsWith(key)),
  );
  return Math.max(...found);
}

/** Empty unless both are days. `Ven-Lun` passes the weekend. */
function daysBetween(from?: string, to = from): Weekday[] {
  const [first, last] = [dayOf(from), dayOf(to)];
  if (first < 0 || last < 0) return [];
  return [...WEEKDAYS, ...WEEKDAYS].slice(first, last < first ? last + 8 : last + 1);
}

function timeOf([hour, minute = '00', half]: (string | undefined)[]): string {
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

interface Rule {
  days: Weekday[];
  /** Empty for closed; undefined until the text says. */
  intervals?: Interval[];
}

function rulesIn(text: string): Rule[] | null {
  const rules: Rule[] = [];
  let rule: Rule | undefined;
  // "8h-18h du lundi au vendredi" names its times first, and then does so throughout.
  let leading: 'days' | 'times' | undefined;
  const ruleFor = (part: 'days' | 'times'): Rule => {
    leading ??= part;
    const complete = rule && rule.days.length > 0 && rule.intervals;
    if (!rule || (complete && part === leading)) rules.push((rule = { days: [] }));
    return rule;
  };

  for (let at = 0; at < text.length;) {
    let match: RegExpExecArray | null | undefined;
    const phrase = PHRASES.find(
      ({ pattern }) => ((pattern.lastIndex = at), (match = pattern.exec(text))),
    );
    if (!phrase || !match) return null;
    at += match[0].length;
    if (phrase.kind === 'filler') continue;
    if (phrase.kind === 'days' || phrase.kind === 'everyDay') {
      const days = phrase.kind === 'days' ? daysBetween(match[1], match[2]) : WEEKDAYS;
      if (days.length === 0) return null;
      ruleFor('days').days.push(...days);
    } else if (phrase.kind === 'closed') {
      // "Lun-Sam 8h-18h, fermé le dimanche" turns the order round.
      if (rule?.intervals) [rule, leading] = [undefined, 'times'];
      ruleFor('times').intervals = [];
    } else {
      const typed: Interval = [timeOf(match.slice(1, 4)), timeOf(match.slice(4, 7))];
      (ruleFor('times').intervals ??= []).push(
        phrase.kind === 'times' ? typed : ['00:00', '24:00'],
      );
    }
  }
  return rules;
}

/** Hours as people and OpenStreetMap write them, in French or English, or null if in doubt. */
export function parseHours(text: string): Hours | null {
  const rules = text.length <= MAX_LENGTH ? rulesIn(text.toLowerCase()) : null;
  if (!rules?.length) return null;
  // "Fermé le dimanche" alone says nothing about the other days.
  if (rules.every(({ days, intervals }) => days.length > 0 && !intervals?.length)) return null;
  const week: Partial<Hours> = {};
  for (const [i, { days, intervals }] of rules.entries()) {
    if (!intervals || (days.length === 0 && i > 0)) return null;
    // The same days again add a second opening; other days that overlap are an exception.
    const adds = intervals.length > 0 && String(days) === String(rules[i - 1]?.days);
    for (const day of days.length > 0 ? new Set(days) : WEEKDAYS) {
      week[day] = [...((adds && week[day]) || []), ...intervals];
    }
  }
  return hoursInput.safeParse(week).data ?? null;
}

/** One day's hours, such as `6h à 22h30`. Empty means closed; text that names days is refused. */
export function parseDay(text: string): Interval[] | null {
  if (!text.trim()) return [];
  const week = parseHours(text);
  return week && new Set(Object.values(week).map(formatDay)).size === 1 ? week.mon : null;
}
