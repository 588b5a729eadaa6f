import type { SystemLook } from './system-look';

export function applySystemLook({ theme, background, language }: SystemLook): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.body.style.background = background;
}
