import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useSideways } from '../../ui/column';
import { TextScaleLimit } from '../../ui/text';
import { makeStyles, shape } from '../../ui/theme';
import { Instruction } from './instruction';
import type { Destination, Journey } from './journey';
import { JourneyBar } from './journey-bar';
import { JourneyMap } from './journey-map';

/** The panels share the screen with the map, so their text grows only so far. */
const MAX_TEXT_SCALE = 1.3;

interface RoadProps {
  journey: Journey;
  destination: Destination;
}

/** The part of the screen that follows the vehicle. */
export function Road({ journey, destination }: RoadProps): ReactNode {
  const styles = useStyles();
  const state = useStore(journey.store);
  const sideways = useSideways();
  const instruction = <Instruction state={state} />;
  const map = <JourneyMap state={state} destination={destination} />;
  const bar = <JourneyBar state={state} destination={destination} />;
  return (
    <TextScaleLimit value={MAX_TEXT_SCALE}>
      {sideways ? (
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
          <ScrollView style={styles.below}>{bar}</ScrollView>
        </>
      )}
    </TextScaleLimit>
  );
}

const useStyles = makeStyles((colors) => ({
  sideBySide: { flex: 1, flexDirection: 'row' },
  // Gives way to the map when large text makes it tall.
  below: { flexGrow: 0, flexShrink: 1 },
  panels: {
    flexGrow: 0,
    width: '50%',
    borderRightWidth: shape.outline,
    borderColor: colors.outline,
    backgroundColor: colors.board,
  },
}));
