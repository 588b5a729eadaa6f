import { MINUTE_MS } from '@carpool/rules/time';
import type { ReactNode } from 'react';
import { useKeepSynced, useLiveCopy } from '../../api/synced-copy-hooks';
import { useKeepAwake } from '../../platform/keep-awake';
import { Bubble, BUBBLE_SIZE } from './bubble';
import { Floating } from './floating';
import { useDrivingMode } from './session';
import { zones } from './zones';

function WhileDriving(): ReactNode {
  useKeepAwake();
  useKeepSynced(zones, MINUTE_MS);
  useLiveCopy(zones);
  return (
    <Floating size={BUBBLE_SIZE}>
      <Bubble />
    </Floating>
  );
}

/** Drawn over every screen while driving mode is on. */
export function DrivingOverlay(): ReactNode {
  return useDrivingMode() !== 'off' && <WhileDriving />;
}
