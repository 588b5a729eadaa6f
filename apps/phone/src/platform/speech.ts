import type { Language } from '@carpool/rules/language';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const VOICES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB' };

/** Queued behind whatever is being said. */
export function speak(text: string, language: Language): void {
  // On Android the library takes the whole tag for a language's code, which has no region.
  const voice = Platform.OS === 'android' ? language : VOICES[language];
  // In a session of its own, iOS lowers the music for the sentence and raises it again.
  Speech.speak(text, { language: voice, useApplicationAudioSession: false });
}

export function stopSpeaking(): void {
  Speech.stop().catch((error: unknown) => console.warn('Could not stop the voice', error));
}
