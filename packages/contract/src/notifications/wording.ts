import { wallClock } from '@carpool/rules/country';
import type { Language } from '@carpool/rules/language';
import { TERMS } from '../terms';
import { PHRASES } from './phrases';
import type { Notice, TripNotice } from './schemas';

function momentOf({ at, country, crossesBorder }: TripNotice, language: Language): string {
  const { weekdays, months, moment, zones } = PHRASES[language];
  const { date, time } = wallClock(Date.parse(at), country);
  const day = new Date(date);
  const named = [weekdays[day.getUTCDay()], day.getUTCDate(), months[day.getUTCMonth()]].join(' ');
  return moment(named, crossesBorder ? `${time} (${zones[country]})` : time);
}

function subjectOf(notice: Notice, language: Language): string {
  const { documents, services } = TERMS[language];
  const { seats } = PHRASES[language];
  if ('documentKind' in notice) return documents[notice.documentKind];
  if ('service' in notice) return `${services[notice.service]} · ${notice.placeName}`;
  if ('placeName' in notice) return notice.placeName;
  const journey = `${notice.fromLabel} → ${notice.toLabel} · ${momentOf(notice, language)}`;
  return notice.seats ? `${journey} · ${seats(notice.seats)}` : journey;
}

/** The words of a notice, the same in a push and in the app's list. The body has several lines. */
export function wordNotice(notice: Notice, language: Language): { title: string; body: string } {
  const { kinds, unknownKind, reason } = PHRASES[language];
  // An installed phone may meet a kind that was added after it was built.
  if (!(notice.kind in kinds)) return { title: unknownKind, body: '' };
  const [title, advice] = kinds[notice.kind];
  const why = 'reason' in notice && notice.reason && reason(notice.reason);
  return { title, body: [subjectOf(notice, language), why, advice].filter(Boolean).join('\n') };
}
