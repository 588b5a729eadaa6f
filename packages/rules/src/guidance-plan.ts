import { measureLine, type MeasuredLine } from './line';
import type { Route } from './route';
import type { RouteStep } from './route-step';

export interface PlannedStep extends RouteStep {
  /** Distance from the start of the route to the manoeuvre. */
  atM: number;
}

export interface GuidancePlan {
  route: Route;
  line: MeasuredLine;
  /** Every manoeuvre between the departure and the arrival. */
  steps: PlannedStep[];
  arrival: PlannedStep;
  departureS: number;
}

export interface Outlook {
  step: PlannedStep;
  distanceM: number;
  /** The manoeuvre after it, when the two come in quick succession. */
  then?: PlannedStep;
}

/** A manoeuvre stays in view a little past its point, so that noise does not hide it early. */
const PASSED_M = 10;
const QUICK_SUCCESSION_M = 150;

export function planGuidance(route: Route): GuidancePlan {
  const line = measureLine(route.geometry);
  const all = route.steps ?? [];
  const steps = all
    .filter(({ manoeuvre }) => manoeuvre !== 'depart' && manoeuvre !== 'arrive')
    .map((step) => ({ ...step, atM: line.segments[step.geometryIndex]?.startM ?? line.lengthM }));
  const arrival: PlannedStep = {
    manoeuvre: 'arrive',
    geometryIndex: route.geometry.length - 1,
    durationS: 0,
    atM: line.lengthM,
  };
  return { route, line, steps, arrival, departureS: all[0]?.durationS ?? route.durationS };
}

export function nextManoeuvre({ steps, arrival }: GuidancePlan, alongM: number): Outlook {
  const [step = arrival, following = arrival] = steps.filter(({ atM }) => atM + PASSED_M > alongM);
  const quick = step !== arrival && following.atM - step.atM <= QUICK_SUCCESSION_M;
  return { step, distanceM: Math.max(0, step.atM - alongM), ...(quick && { then: following }) };
}

/**
 * The steps say how the time is shared between slow streets and open road. The route says how long
 * the whole takes, with any allowance that the steps know nothing of.
 */
export function timeLeftS(plan: GuidancePlan, alongM: number): number {
  let [totalS, leftS] = [0, 0];
  let leg = { atM: 0, durationS: plan.departureS };
  for (const next of [...plan.steps, plan.arrival]) {
    const share = alongM <= leg.atM ? 1 : Math.max(0, (next.atM - alongM) / (next.atM - leg.atM));
    totalS += leg.durationS;
    leftS += leg.durationS * share;
    leg = next;
  }
  return totalS > 0 ? (plan.route.durationS * leftS) / totalS : 0;
}
