import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shape } from './theme';

/** A phone on its side, as in a dashboard holder: wide, and too low to stack panels. */
export function useSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < shape.column;
}

/** How wide the app is drawn, in the middle of the window and clear of a notch. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return useSideways() ? width - 2 * Math.max(left, right) : Math.min(width, shape.column);
}
