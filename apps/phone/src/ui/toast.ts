import * as Burnt from 'burnt';
import { errorText } from '../i18n/errors';
import { common } from '../i18n/words';
import { openLink } from '../platform/links';

const HAPTICS = { done: 'success', error: 'error', none: 'none' } as const;

const show = (title: string, preset: keyof typeof HAPTICS): void =>
  void Burnt.toast({ title, preset, duration: 4, from: 'top', haptic: HAPTICS[preset] });

export const toast = {
  done: (text: string): void => show(text, 'done'),
  /** Something happened that the user did not do. */
  news: (text: string): void => show(text, 'none'),
  /** Takes a sentence, or whatever was thrown. */
  error: (problem: unknown): void =>
    show(typeof problem === 'string' ? problem : errorText(problem), 'error'),
};

/** Opens a link, or says that the phone has no app for it. */
export function follow(url: string): void {
  void openLink(url).then((opened) => opened || toast.error(common('noApp')));
}
