import { distanceM, type Point } from '@carpool/rules/geo';
import { advanceGuidance, SETTING_OFF, type GuidanceState } from '@carpool/rules/guidance';
import { planGuidance, type GuidancePlan } from '@carpool/rules/guidance-plan';
import { pointAlong } from '@carpool/rules/line';
import type { ServiceType } from '@carpool/rules/place';
import { isAccurate, type Reading } from '@carpool/rules/reading';
import { straightRoute, type Route } from '@carpool/rules/route';
import { MINUTE_MS, SECOND_MS } from '@carpool/rules/time';
import { createStore, type StoreApi } from 'zustand';
import { isOnline, useConnection } from '../../api/online';
import { routeProvider } from '../../api/route-provider';
import { stopSpeaking } from '../../platform/speech';
import { startSimulatedDrive, useDrivingMode, watchReadings } from '../driving/queries';
import { cueText } from './sentences';
import { say } from './voice';
import { t } from './words';

/** Routes cost data, so a driver who insists on another way is asked for less and less often. */
const PAUSE_MS = { first: 5 * SECOND_MS, longest: 2 * MINUTE_MS };
/** This far along a route, the driver has accepted it. */
const ACCEPTED_M = 500;
/** This far from where no road was known, there may be one. */
const NEW_GROUND_M = 1000;

export interface Destination extends Point {
  label: string;
  placeId?: string;
  service?: ServiceType;
}

export interface JourneyState {
  reading: Reading | null;
  plan: GuidancePlan | null;
  progress: GuidanceState;
  /** A route is on its way. */
  pending: boolean;
  /** The last request went unanswered, so a straight plan is the phone's own. */
  failed: boolean;
  /** It was made from a poor fix, as a phone's first often is, so the route may start elsewhere. */
  rough: boolean;
}

export interface Journey {
  store: StoreApi<JourneyState>;
  /** Follows the vehicle until the returned function is called. */
  follow: () => () => void;
}

function needsRoute(state: JourneyState, reading: Reading): boolean {
  const { plan, progress, pending, failed, rough } = state;
  if (pending || progress.status === 'arrived') return false;
  if (!plan || progress.status === 'off_course') return true;
  if (plan.route.kind === 'road')
    return rough && progress.status === 'joining' && isAccurate(reading);
  return failed || distanceM(pointAlong(plan.line, 0), reading) > NEW_GROUND_M;
}

/** Guidance to one destination. Readings drive it, not timers, so it goes on with the screen off. */
export function createJourney(destination: Point): Journey {
  const store = createStore<JourneyState>(() => ({
    reading: null,
    plan: null,
    progress: SETTING_OFF,
    pending: false,
    failed: false,
    rough: false,
  }));
  let following = false;
  let requests = { inARow: 0, notBeforeMs: 0 };

  function adopt(route: Route): void {
    const { plan, progress, reading } = store.getState();
    // An old road is a better guide than a straight line.
    const worse = plan?.route.kind === 'road' && route.kind === 'straight';
    if (worse || progress.status === 'arrived') return;
    store.setState({
      plan: planGuidance(route),
      progress: { ...SETTING_OFF, course: progress.course },
    });
    if (!following) return;
    if (useDrivingMode.getState() === 'simulated') startSimulatedDrive(route.geometry);
    if (reading) advance(reading);
  }

  async function requestRoute(from: Reading): Promise<void> {
    const pauseMs = Math.min(PAUSE_MS.longest, PAUSE_MS.first * 2 ** requests.inARow);
    requests = { inARow: requests.inARow + 1, notBeforeMs: Date.now() + pauseMs };
    store.setState({ pending: true });
    const headingDeg = store.getState().progress.course?.headingDeg;
    const heading = headingDeg == null ? undefined : Math.round(headingDeg);
    const route = await routeProvider
      .route(from, destination, { heading, steps: true })
      .catch(() => null);
    store.setState({ failed: !route, rough: !isAccurate(from) });
    adopt(route ?? straightRoute([from, destination]));
    store.setState({ pending: false });
  }

  function advance(reading: Reading): void {
    const { plan, progress: before } = store.getState();
    if (!plan) return store.setState({ reading });
    const { state: progress, cue } = advanceGuidance(plan, before, reading);
    store.setState({ reading, progress });
    if (progress.status !== before.status) {
      if (progress.status === 'off_course') say(t('offCourse'));
      if (progress.status === 'arrived') say(t('arrived'));
    }
    if (cue) say(cueText(cue));
    const accepted = progress.status === 'on_course' && progress.alongM > ACCEPTED_M;
    if (accepted && plan.route.kind === 'road') requests = { inARow: 0, notBeforeMs: 0 };
  }

  function routeIfNeeded(): void {
    const state = store.getState();
    const due = Date.now() >= requests.notBeforeMs;
    if (state.reading && due && needsRoute(state, state.reading)) void requestRoute(state.reading);
  }

  function follow(): () => void {
    following = true;
    // After a pause the vehicle may be anywhere: its first reading rejoins the route or replaces it.
    store.setState(({ plan, progress }) => ({
      reading: null,
      progress:
        plan && progress.status !== 'arrived' ? { ...progress, status: 'off_course' } : progress,
    }));
    const stopWatching = watchReadings((reading) => {
      advance(reading);
      routeIfNeeded();
    });
    const stopListening = useConnection.subscribe((now, before) => {
      if (!isOnline(now) || isOnline(before)) return;
      requests.notBeforeMs = 0;
      routeIfNeeded();
    });
    return () => {
      following = false;
      stopWatching();
      stopListening();
      stopSpeaking();
    };
  }

  return { store, follow };
}
