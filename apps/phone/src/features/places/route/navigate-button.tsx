import { useState, type ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { Board, PressableBoard } from '../../../ui/board';
import { Button } from '../../../ui/button';
import { IconSquare } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { SwitchRow } from '../../../ui/switch';
import { startDriving } from '../../driving/queries';
import { usePreferences, type Way } from '../preferences';
import { handOff, startGuidance, type Errand } from './navigate';
import { useT } from './words';

/** A browser gives no position to a page that is hidden. */
const MAPS_DETAIL = Platform.OS === 'web' ? 'mapsDetailPaused' : 'mapsDetail';

const WAYS = [
  { way: 'guidance', detail: 'guidanceDetail', icon: 'navigate', paint: 'coral' },
  { way: 'maps', detail: MAPS_DETAIL, icon: 'external', paint: 'lagoon' },
] as const;

/** Starts driving mode, then guides in the app or hands over to the maps app. */
export function NavigateButton({
  style,
  ...errand
}: Errand & { style?: StyleProp<ViewStyle> }): ReactNode {
  const t = useT();
  const [step, setStep] = useState<'idle' | 'starting' | 'asking'>('idle');
  const [remember, setRemember] = useState(false);

  function go(way: Way): void {
    setStep('idle');
    if (way === 'guidance') startGuidance(errand);
    else void handOff(errand);
  }

  async function start(): Promise<void> {
    setStep('starting');
    // Android lets tracking start only while the app is in front. Without it we cannot guide.
    const way = (await startDriving()) ? usePreferences.getState().way : 'maps';
    if (way) go(way);
    else setStep('asking');
  }

  function choose(way: Way): void {
    if (remember) usePreferences.setState({ way });
    go(way);
  }

  return (
    <>
      <Button
        label={t('navigate')}
        icon="navigate"
        busy={step === 'starting'}
        style={style}
        onPress={() => void start()}
      />
      <Sheet visible={step === 'asking'} title={t('navigate')} onClose={() => setStep('idle')}>
        {WAYS.map(({ way, detail, icon, paint }) => (
          <PressableBoard key={way} flush label={null} onPress={() => choose(way)}>
            <Row
              title={t(way)}
              detail={t(detail)}
              before={<IconSquare name={icon} paint={paint} />}
            />
          </PressableBoard>
        ))}
        <SwitchRow label={t('remember')} value={remember} onChange={setRemember} />
      </Sheet>
    </>
  );
}

/** Undoes "Always navigate this way". */
export function RememberedWay(): ReactNode {
  const t = useT();
  const way = usePreferences((preferences) => preferences.way);
  if (!way) return null;
  return (
    <Board flush>
      <Row
        icon="navigate"
        title={t(`with.${way}`)}
        detail={t('askAgain')}
        onPress={() => usePreferences.setState({ way: null })}
      />
    </Board>
  );
}
