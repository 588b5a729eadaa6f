import type { ShareOutcome } from './share';

export async function shareLink(text: string, url: string): Promise<ShareOutcome> {
  if (typeof navigator.share === 'function') {
    return navigator.share({ text, url }).then(
      () => 'shared',
      () => 'cancelled',
    );
  }
  await navigator.clipboard.writeText(url);
  return 'copied';
}
