import { distanceM } from './geo';
import { nextCue, type Cue } from './guidance-cue';
import { nextManoeuvre, type GuidancePlan } from './guidance-plan';
import { pointAlong, type Projection } from './line';
import { followCourse, isAccurate, isKnown, type Course, type Reading } from './reading';
import { matchAhead, matchAnywhere } from './route-match';
import { SECOND_MS } from './time';

const ON_ROUTE_M = 50;
const STRAYS_TO_BE_OFF_COURSE = 3;
/** A route starts on the nearest mapped road, and the way to that road may wind. */
const JOINING_SLACK_M = 300;
const ARRIVED_M = 30;
const REACH = { behindM: 30, aheadM: 100, fastestMs: 50 };

export interface GuidanceState {
  /** `joining` lasts until the vehicle first reaches the route. */
  status: 'joining' | 'on_course' | 'off_course' | 'arrived';
  alongM: number;
  /** When the last accurate reading was made. */
  atMs: number | null;
  course: Course | null;
  /** The nearest that the vehicle has come to the route. */
  closestM: number;
  strays: number;
  said: Cue | null;
}

export const SETTING_OFF: GuidanceState = {
  status: 'joining',
  alongM: 0,
  atMs: null,
  course: null,
  closestM: Infinity,
  strays: 0,
  said: null,
};

const speedOf = ({ speedMs }: Reading): number => (isKnown(speedMs) ? speedMs : 0);

/** Looks just ahead first; then everywhere, for a short cut or a return to the route. */
function locate(
  { line }: GuidancePlan,
  { alongM, atMs }: GuidanceState,
  reading: Reading,
  { headingDeg }: Course,
): Projection {
  const elapsedS = Math.max(0, reading.atMs - (atMs ?? reading.atMs)) / SECOND_MS;
  const ahead = matchAhead(line, reading, headingDeg, {
    fromM: alongM - REACH.behindM,
    expectedM: alongM + speedOf(reading) * elapsedS,
    toM: alongM + REACH.aheadM + REACH.fastestMs * elapsedS,
  });
  if (ahead.offsetM <= ON_ROUTE_M) return { ...ahead, alongM: Math.max(alongM, ahead.alongM) };
  // Without a heading, a position further back could as well be a car going the wrong way.
  const anywhere = matchAnywhere(line, reading, headingDeg, headingDeg === null ? alongM : 0);
  return anywhere.offsetM < ahead.offsetM ? anywhere : ahead;
}

type Progress = Pick<GuidanceState, 'status' | 'alongM' | 'strays'>;

function progressOnRoad(plan: GuidancePlan, state: GuidanceState, found: Projection): Progress {
  if (found.offsetM <= ON_ROUTE_M) {
    const arrived = plan.line.lengthM - found.alongM <= ARRIVED_M;
    return { status: arrived ? 'arrived' : 'on_course', alongM: found.alongM, strays: 0 };
  }
  const excused = state.status === 'joining' && found.offsetM <= state.closestM + JOINING_SLACK_M;
  const strays = excused ? 0 : state.strays + 1;
  const status = strays >= STRAYS_TO_BE_OFF_COURSE ? 'off_course' : state.status;
  return { status, alongM: state.alongM, strays };
}

/** Nobody can drive a straight line, so only the distance to its end counts. */
function progressAsTheCrowFlies({ line }: GuidancePlan, reading: Reading): Progress {
  const leftM = distanceM(reading, pointAlong(line, line.lengthM));
  const status = leftM <= ON_ROUTE_M ? 'arrived' : 'on_course';
  return { status, alongM: line.lengthM - leftM, strays: 0 };
}

/** Takes one reading, and says what to announce, if anything. */
export function advanceGuidance(
  plan: GuidancePlan,
  before: GuidanceState,
  reading: Reading,
): { state: GuidanceState; cue: Cue | null } {
  if (before.status === 'arrived' || !isAccurate(reading) || reading.atMs === before.atMs) {
    return { state: before, cue: null };
  }
  const course = followCourse(before.course, reading);
  const moved = { ...before, course, atMs: reading.atMs };
  if (plan.route.kind === 'straight') {
    return { state: { ...moved, ...progressAsTheCrowFlies(plan, reading) }, cue: null };
  }
  const found = locate(plan, before, reading, course);
  const progress = progressOnRoad(plan, before, found);
  const cue =
    progress.status === 'on_course' && progress.strays === 0
      ? nextCue(before.said, nextManoeuvre(plan, progress.alongM), speedOf(reading))
      : null;
  const closestM = Math.min(before.closestM, found.offsetM);
  return { state: { ...moved, ...progress, closestM, said: cue ?? before.said }, cue };
}
