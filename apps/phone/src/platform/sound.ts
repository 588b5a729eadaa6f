import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import alertSound from '../../assets/speed-alert.wav';

let player: AudioPlayer | undefined;

/** Sets the audio session so that an alert is heard over music, behind other apps and on silent. */
export async function prepareAlertSound(): Promise<void> {
  player ??= createAudioPlayer(alertSound);
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
}

export async function playAlertSound(): Promise<void> {
  await prepareAlertSound();
  await player?.seekTo(0);
  player?.play();
}
