import { MINUTE_MS } from '@carpool/rules/time';
import { useEffect, type ReactNode } from 'react';
import { useKeepSynced, useLiveCopy } from '../../api/synced-copy-hooks';
import { useKeepAwake } from '../../platform/keep-awake';
import { Overlay } from '../../ui/overlay';
import { Bubble, BUBBLE_SIZE } from './bubble';
import { Floating } from './floating';
import { stopDriving, useDrivingMode } from './session';
import { zones } from './zones';

function WhileDriving(): ReactNode {
  useKeepAwake();
  useKeepSynced(zones, MINUTE_MS);
  useLiveCopy(zones);
  return (
    <Overlay>
      <Floating size={BUBBLE_SIZE}>
        <Bubble />
      </Floating>
    </Overlay>
  );
}

/** Drawn over every screen while driving mode is on. */
export function DrivingOverlay(): ReactNode {
  // Swiping the app away unmounts it, but Android keeps its code running and the task registered.
  useEffect(() => stopDriving, []);
  return useDrivingMode() !== 'off' && <WhileDriving />;
}
