import { DAY_MS, SECOND_MS } from '@carpool/rules/time';
import { useEffect, useState, type ReactNode } from 'react';
import { useServiceInfo } from '../../api/service-info';
import { useKeepSynced } from '../../api/synced-copy-hooks';
import { Board } from '../../ui/board';
import { IconSquare } from '../../ui/icon';
import { useNavigation } from '../../ui/navigation';
import { Row } from '../../ui/row';
import { Rule } from '../../ui/stack';
import { SwitchRow } from '../../ui/switch';
import { startDrivingOrExplain } from './permission';
import { stopDriving, useDrivingMode } from './session';
import { useT } from './words';
import { zones } from './zones';

const HINTS = { off: 'offHint', gps: 'onHint', simulated: 'simulatedHint' } as const;
/** Home and the places come first on a slow link. */
const ZONES_AFTER_MS = 3 * SECOND_MS;

/** The first drive may well start out of coverage, so the zones are fetched ahead of it. */
function ZonesAhead(): ReactNode {
  useKeepSynced(zones, DAY_MS);
  return null;
}

export function DrivingToggle(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const mode = useDrivingMode();
  const demo = useServiceInfo()?.demo;
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), ZONES_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Board flush>
      <SwitchRow
        label={t('title')}
        detail={t(HINTS[mode])}
        before={<IconSquare name="speed" />}
        value={mode !== 'off'}
        onChange={(on) => (on ? void startDrivingOrExplain() : stopDriving())}
      />
      {demo && (
        <>
          <Rule />
          <Row
            icon="play"
            color="link"
            title={t('simulate')}
            onPress={() => navigation.navigate('SimulatedDrive')}
          />
        </>
      )}
      {settled && <ZonesAhead />}
    </Board>
  );
}
