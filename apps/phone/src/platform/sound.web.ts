import alertSound from '../../assets/speed-alert.wav';

let player: HTMLAudioElement | undefined;

/** Fetches the sound while there may still be a network. */
export function prepareAlertSound(): Promise<void> {
  player ??= new Audio(String(alertSound));
  return Promise.resolve();
}

export async function playAlertSound(): Promise<void> {
  await prepareAlertSound();
  await player?.play();
}
