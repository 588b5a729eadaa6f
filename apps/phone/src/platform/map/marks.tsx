import type { Point } from '@carpool/rules/geo';
import { useMemo, useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { IconSource } from '../../ui/icon';
import { useTheme, type Paint } from '../../ui/theme';
import { indexClusters, type ClusterIndex } from './clusters';
import {
  ClusterDrawing,
  clusterSize,
  DOT_SIZE,
  DotDrawing,
  PinDrawing,
  pinSize,
  USER_SIZE,
  UserDrawing,
} from './drawings';
import { spreadApart } from './spread';
import type { Mark } from './surface-props';
import type { Size, Viewport } from './viewport';
import { useT } from './words';

export interface Pin extends Point {
  id: string;
  /** What a screen reader says. */
  label: string;
  icon?: IconSource;
  /** Instead of the icon: a letter or a number. */
  text?: string;
  tone?: Paint;
  /** A dot instead of a sign, where signs would hide the route. */
  dot?: boolean;
}

export interface MarkSources {
  pins?: readonly Pin[];
  /** Draws pins that would overlap as one count, which opens on a tap. */
  cluster?: boolean;
  /** Drawn larger, and never hidden in a cluster. */
  selectedId?: string | null;
  onPinPress?: (id: string) => void;
  /** With a heading, it is drawn as a vehicle. */
  user?: (Point & { heading?: number | null }) | null;
}

const NO_PINS: Pin[] = [];
/** A sign without its pointer, which may lie over a neighbour. */
const SIGN_ROOM = { width: pinSize(false).width + 2, height: pinSize(false).width };

export function useMarks(
  { pins = NO_PINS, cluster, selectedId, onPinPress, user }: MarkSources,
  viewport: Viewport,
  size: Size,
  moveTo: (viewport: Viewport) => void,
): Mark[] {
  const t = useT();
  const { scheme } = useTheme();
  const lastIndex = useRef<ClusterIndex>(undefined);
  const index = useMemo(
    () => (cluster ? (lastIndex.current = indexClusters(pins, lastIndex.current)) : undefined),
    [cluster, pins],
  );
  const found = index?.around(viewport, size);
  const shown = new Set(found ? found.singles.map((single) => pins[single] as Pin) : pins);
  const chosen = selectedId && pins.find(({ id }) => id === selectedId);
  if (chosen) shown.add(chosen);

  const placed = found ? spreadApart([...shown], viewport, SIGN_ROOM) : [...shown];
  const marks = placed.map((pin): Mark => {
    const { id, lat, lng, label, icon = 'pin', text, tone = 'coral', dot } = pin;
    const selected = id === selectedId;
    const look = JSON.stringify([scheme, icon, text, tone, selected, dot]);
    const common = { id, lat, lng, label, look, onPress: onPinPress && (() => onPinPress(id)) };
    if (dot) {
      const drawing = <DotDrawing paint={tone} />;
      return { ...common, drawing, width: DOT_SIZE, height: DOT_SIZE, standing: false, layer: 1 };
    }
    const drawing = (
      <PinDrawing
        paint={selected && tone === 'sun' ? 'coral' : tone}
        icon={icon}
        text={text}
        selected={selected}
      />
    );
    return { ...common, drawing, ...pinSize(selected), standing: true, layer: selected ? 4 : 2 };
  });

  for (const { id, lat, lng, count, opensAtZoom } of found?.clusters ?? []) {
    marks.push({
      id: `cluster ${id}`,
      lat,
      lng,
      width: clusterSize(count),
      height: clusterSize(count),
      label: t('cluster', { count }),
      look: `${scheme} ${count}`,
      standing: false,
      layer: 2,
      drawing: <ClusterDrawing count={count} />,
      onPress: () => moveTo({ centre: { lat, lng }, zoom: opensAtZoom, bearing: 0 }),
    });
  }

  if (user) {
    const turnDeg = user.heading == null ? null : Math.round(user.heading - viewport.bearing);
    marks.push({
      id: 'user',
      lat: user.lat,
      lng: user.lng,
      width: USER_SIZE,
      height: USER_SIZE,
      label: t('you'),
      look: `${scheme} ${turnDeg}`,
      standing: false,
      layer: 3,
      drawing: <UserDrawing turnDeg={turnDeg} />,
    });
  }
  return marks;
}

/** A mark where the surface has no markers of its own that take a press and a label. */
export function MarkButton({ mark }: { mark: Mark }): ReactNode {
  const { label, drawing, onPress } = mark;
  return onPress ? (
    // The list beside the map is the keyboard's way to the same places.
    <Pressable role="button" aria-label={label} tabIndex={-1} hitSlop={6} onPress={onPress}>
      {drawing}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label}>
      {drawing}
    </View>
  );
}
