import { Share } from 'react-native';

/** `copied` is a browser without a share sheet: the caller says that the link was copied. */
export type ShareOutcome = 'shared' | 'copied' | 'cancelled';

export async function shareLink(text: string, url: string): Promise<ShareOutcome> {
  // Android ignores the `url` field, so the link travels in the message.
  const { action } = await Share.share({ message: `${text}\n${url}` });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
