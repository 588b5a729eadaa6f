import { createContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useColumnWidth } from './column';
import { useTopmost } from './layers';

const useSheets = create(() => ({ ids: [] as string[] }));
const useOverlay = create<{ content: ReactNode }>(() => ({ content: null }));

/** The height of the sheet that the overlay floats over, if any. */
export const SheetHeight = createContext(0);

/** Floats over the screens. A sheet is a window of its own, so the content moves into it. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    useOverlay.setState({ content: children });
    return () => useOverlay.setState({ content: null });
  }, [children]);
  return useSheets(({ ids }) => ids.length === 0) && children;
}

/** The overlay's place in a sheet. */
export function SheetOverlay({ sheetHeight }: { sheetHeight: number }): ReactNode {
  const topmost = useTopmost(useSheets);
  const { content } = useOverlay();
  const width = useColumnWidth();
  if (!topmost || !content) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.window]}>
      <View style={[styles.column, { width }]}>
        <SheetHeight value={sheetHeight}>{content}</SheetHeight>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', pointerEvents: 'box-none' },
  column: { flex: 1, pointerEvents: 'box-none' },
});
