// Expo's push service does not reach browsers, which get the list and the live channel.
import type * as Native from './push';

export const pushToken: typeof Native.pushToken = () => Promise.resolve(null);

export const forgetPushes: typeof Native.forgetPushes = () => Promise.resolve();

export const onPushTapped: typeof Native.onPushTapped = () => () => undefined;
