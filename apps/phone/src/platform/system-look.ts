import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export interface SystemLook {
  /** The user's choice, which the keyboard, pickers and maps follow too. */
  theme: 'light' | 'dark' | 'system';
  /** Shows behind the screens while they slide or turn. */
  background: string;
  language: string;
}

export function applySystemLook({ theme, background }: SystemLook): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void setBackgroundColorAsync(background);
}
