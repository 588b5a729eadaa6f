import { currentLanguage } from '../../i18n/language';
import { createSettings } from '../../platform/settings';
import { speak, stopSpeaking } from '../../platform/speech';

export const useVoice = createSettings({ name: 'voice', version: 1, defaults: { muted: false } });

export function say(sentence: string): void {
  if (!useVoice.getState().muted) speak(sentence, currentLanguage());
}

export function toggleVoice(): void {
  useVoice.setState(({ muted }) => ({ muted: !muted }));
  stopSpeaking();
}
