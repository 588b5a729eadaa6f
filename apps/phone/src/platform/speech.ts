import type { Language } from '@carpool/rules/language';
import * as Speech from 'expo-speech';

const VOICES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB' };

/** Queued behind whatever is being said. */
export function speak(text: string, language: Language): void {
  // In a session of its own, iOS lowers the music for the sentence and raises it again.
  Speech.speak(text, { language: VOICES[language], useApplicationAudioSession: false });
}

export function stopSpeaking(): void {
  Speech.stop().catch((error: unknown) => console.warn('Could not stop the voice', error));
}
