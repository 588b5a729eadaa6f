import { distanceM, type Point } from '@carpool/rules/geo';
import type { Place } from '@carpool/rules/place';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../ui/theme';
import { useServerNow } from '../../../ui/use-server-now';
import { PlaceCard } from '../place-card';

interface PlaceListProps {
  rows: Place[];
  origin: Point | null;
  /** The place whose pin was tapped. It goes to the top. */
  selected?: Place;
  /** The list returns to its top when this changes. */
  subject: string;
  header: ReactElement | null;
  empty: ReactElement;
  onOpen: (id: string) => void;
  onEndReached: () => void;
}

export function PlaceList(props: PlaceListProps): ReactNode {
  const { rows, origin, selected, subject, header, empty, onOpen, onEndReached } = props;
  const nowMs = useServerNow();
  const selectedId = selected?.id;
  return (
    <FlashList
      // A new list starts at its top, and is read aloud in order, which reused rows are not.
      key={`${subject} ${selectedId}`}
      data={selected ? [selected, ...rows.filter(({ id }) => id !== selectedId)] : rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <PlaceCard
            place={item}
            distanceM={origin && distanceM(origin, item)}
            nowMs={nowMs}
            selected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      ListEmptyComponent={<View style={styles.row}>{empty}</View>}
      contentContainerStyle={styles.content}
      // A nearer place must appear at the top, not above what is in view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs, paddingBottom: space.sm },
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
