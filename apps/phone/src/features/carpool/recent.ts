import type { LocatedPoint } from '@carpool/rules/carpool/planning';
import { onSignOut } from '../../api/session';
import { createSettings } from '../../platform/settings';

export interface RecentJourney {
  from: LocatedPoint;
  to: LocatedPoint;
}

const KEPT = 4;

export const useRecent = createSettings<{ journeys: RecentJourney[] }>({
  name: 'recent-journeys',
  version: 1,
  defaults: { journeys: [] },
});

export const journeyName = ({ from, to }: RecentJourney): string => `${from.label} → ${to.label}`;

export function rememberJourney({ from, to }: RecentJourney): void {
  const name = journeyName({ from, to });
  const others = useRecent.getState().journeys.filter((each) => journeyName(each) !== name);
  useRecent.setState({ journeys: [{ from, to }, ...others].slice(0, KEPT) });
}

onSignOut(() => useRecent.setState({ journeys: [] }));
