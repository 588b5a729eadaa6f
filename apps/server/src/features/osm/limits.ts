import { MAX_LIMIT_KMH, MIN_LIMIT_KMH } from '@carpool/contract/zones/schemas';
import type { Country } from '@carpool/rules/country';
import { KMH_PER_MPH } from '@carpool/rules/speed';
import type { Tags } from './pbf/elements';

export const TOWN_LIMIT_KMH = 50;
export const OPEN_ROAD_LIMIT_KMH: Record<Country, number> = { BJ: 90, TG: 100 };

function readLimit(value: string): number {
  if (/^\w\w:urban$/i.test(value)) return TOWN_LIMIT_KMH;
  const [, number, unit] = /^(\d+(?:\.\d+)?) ?(mph|km\/?h|kph)?$/i.exec(value) ?? [];
  return Math.round(Number(number) * (unit?.toLowerCase() === 'mph' ? KMH_PER_MPH : 1));
}

/** A zone applies in both directions, so of several limits the lowest is taken. */
export function postedLimitOf(tags: Tags): number | undefined {
  const limits = [tags.maxspeed, tags['maxspeed:forward'], tags['maxspeed:backward']]
    .flatMap((value) => value?.split(/[;|]/) ?? [])
    .map((value) => readLimit(value.trim()))
    .filter((kmh) => kmh >= MIN_LIMIT_KMH && kmh <= MAX_LIMIT_KMH);
  return limits.length > 0 ? Math.min(...limits) : undefined;
}
