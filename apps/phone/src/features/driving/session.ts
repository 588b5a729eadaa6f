import type { LngLat } from '@carpool/rules/geo';
import { create } from 'zustand';
import { requestPermission } from '../../platform/location';
import type { PositionSource } from '../../platform/position-source';
import { prepareAlertSound } from '../../platform/sound';
import { gps, isApproximate } from '../../platform/tracking';
import { toast } from '../../ui/toast';
import { simulation, steerSimulation } from './simulation';
import { resetSpeedometer, takeReading } from './speedometer';
import { t } from './words';
import { zones } from './zones';

const SOURCES = { gps, simulated: simulation } satisfies Record<string, PositionSource>;
type Mode = keyof typeof SOURCES;

export const useDrivingMode = create<Mode | 'off'>(() => 'off');

interface Session {
  mode: Mode;
  /** Settles once positions are flowing, or it is known that they will not. */
  started?: Promise<boolean>;
}

let current: Session | null = null;

export function stopDriving(): void {
  if (!current) return;
  const source = SOURCES[current.mode];
  current = null;
  useDrivingMode.setState('off');
  resetSpeedometer();
  source.stop().catch((error: unknown) => console.warn('Could not end tracking', error));
}

const mayTrack = async (): Promise<boolean> =>
  (await requestPermission()) === 'granted' && !(await isApproximate());

/** The user may stop, or start anew, during any wait: hence the check after each. */
async function open(session: Session): Promise<boolean> {
  if (session.mode === 'gps' && !(await mayTrack())) return false;
  if (current !== session) return false;
  useDrivingMode.setState(session.mode);
  prepareAlertSound().catch((error: unknown) => console.warn('Could not load the alert', error));
  // Without the stored zones, the first readings would be judged against the default limit.
  await zones.open();
  if (current !== session) return false;
  await SOURCES[session.mode].start({
    notice: { title: t('noticeTitle'), body: t('noticeBody') },
    onReading: takeReading,
    onRevoked() {
      stopDriving();
      toast.error(t('revoked'));
    },
  });
  return current === session;
}

function begin(mode: Mode): Promise<boolean> {
  stopDriving();
  const session: Session = { mode };
  current = session;
  session.started = open(session)
    .catch(() => {
      if (current === session) toast.error(t('unavailable'));
      return false;
    })
    .then((started) => {
      if (!started && current === session) stopDriving();
      return started;
    });
  return session.started;
}

/** Asks for the permission if need be. Await it before leaving for another app. */
export const startDriving = (): Promise<boolean> => current?.started ?? begin('gps');

/** Needs no permission. A simulation that is already running moves to the new line. */
export function startSimulatedDrive(geometry: readonly LngLat[]): void {
  steerSimulation(geometry);
  if (current?.mode !== 'simulated') void begin('simulated');
}
