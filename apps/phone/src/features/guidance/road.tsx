import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles, shape } from '../../ui/theme';
import { Instruction } from './instruction';
import type { Destination, Journey } from './journey';
import { JourneyBar } from './journey-bar';
import { JourneyMap } from './journey-map';

/** On a lower screen, panels above and below would leave the map no room. */
const LEAST_STACKED_HEIGHT = 480;

interface RoadProps {
  journey: Journey;
  destination: Destination;
}

/** The part of the screen that follows the vehicle. */
export function Road({ journey, destination }: RoadProps): ReactNode {
  const styles = useStyles();
  const state = useStore(journey.store);
  const { width, height } = useWindowDimensions();
  const instruction = <Instruction state={state} />;
  const map = <JourneyMap state={state} destination={destination} />;
  const bar = <JourneyBar state={state} destination={destination} />;
  return height < LEAST_STACKED_HEIGHT && width > height ? (
    <View style={styles.sideBySide}>
      <ScrollView style={styles.panels}>
        {instruction}
        {bar}
      </ScrollView>
      {map}
    </View>
  ) : (
    <>
      {instruction}
      {map}
      {bar}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  sideBySide: { flex: 1, flexDirection: 'row' },
  panels: {
    flexGrow: 0,
    width: '64%',
    borderRightWidth: shape.outline,
    borderColor: colors.outline,
    backgroundColor: colors.board,
  },
}));
