import { toPoint } from '@carpool/rules/geo';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoute } from '../../api/route-provider';
import { useServiceInfo } from '../../api/service-info';
import { MapView } from '../../platform/map/map-view';
import { Banner } from '../../ui/banner';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { startSimulatedDrive, stopDriving } from './session';
import { SimulatedSpeed } from './simulated-speed';
import { useT } from './simulation-words';

const TOWNS = {
  Akpakpa: { lat: 6.3665, lng: 2.4496 },
  Cadjèhoun: { lat: 6.3585, lng: 2.3952 },
  Bohicon: { lat: 7.2012, lng: 2.0745 },
  Parakou: { lat: 9.3372, lng: 2.6303 },
  Lomé: { lat: 6.1375, lng: 1.2228 },
  Kpalimé: { lat: 6.9, lng: 0.6333 },
};

/** A few minutes of turns in town, the open road in Benin, and the same in Togo. */
const DRIVES = [
  ['Akpakpa', 'Cadjèhoun'],
  ['Bohicon', 'Parakou'],
  ['Lomé', 'Kpalimé'],
] as const;

export function SimulationScreen({ navigation }: ScreenProps<'SimulatedDrive'>): ReactNode {
  const t = useT();
  const demo = useServiceInfo()?.demo;
  const [drive, setDrive] = useState<(typeof DRIVES)[number]>(DRIVES[0]);
  const ends = useMemo(() => drive.map((town) => TOWNS[town]), [drive]);
  const { route } = useRoute(demo ? ends : null);
  const points = useMemo(() => route?.geometry.map(toPoint) ?? ends, [route, ends]);

  function start(): void {
    if (!route) return;
    // The last position of another drive must not become the start of this one.
    stopDriving();
    startSimulatedDrive(route.geometry);
    navigation.replace('Guidance', { ...TOWNS[drive[1]], label: drive[1] });
  }

  if (demo === false) {
    return (
      <Screen title={t('title')}>
        <Notice icon="lock" title={t('demoOnly')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      paint="sun"
      footer={
        <>
          <SimulatedSpeed />
          <Button label={t('start')} icon="play" busy={!route} onPress={start} />
        </>
      }
    >
      <Text>{t('intro')}</Text>
      <View role="radiogroup" aria-label={t('route')} style={styles.drives}>
        {DRIVES.map((choice) => (
          <Chip
            key={choice[0]}
            role="radio"
            label={choice.join(' → ')}
            selected={choice === drive}
            onPress={() => setDrive(choice)}
          />
        ))}
      </View>
      {route?.kind === 'straight' && <Banner text={t('noRoads')} />}
      <Board flush style={styles.map}>
        <MapView
          label={t('map')}
          route={route}
          camera={{ kind: 'fit', points }}
          interactive={false}
          style={styles.fill}
        />
      </Board>
    </Screen>
  );
}

const styles = StyleSheet.create({
  drives: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  map: { flex: 1, minHeight: 160 },
  fill: { flex: 1 },
});
