import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.25;

/** Whether the phone's text is so large that pictures beside it must give up their room. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_SCALE;
