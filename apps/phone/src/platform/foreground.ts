import { AppState } from 'react-native';
import { create } from 'zustand';

/** Whether the app is on screen. */
export const useForeground = create<boolean>(() => AppState.currentState !== 'background');

AppState.addEventListener('change', (state) => useForeground.setState(state !== 'background'));
