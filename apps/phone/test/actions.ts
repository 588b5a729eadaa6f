import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { requests } from './fake-server';
import { settle, toasts } from './render';

export const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** The input of each request to this endpoint so far. */
export const sent = (name: string) =>
  requests.filter((each) => each.name === name).map((each) => each.input);

/** Waits for a toast, and for the change of screen that often follows it. */
export async function expectToast(title: string) {
  await waitFor(() => expect(toasts()).toContain(title));
  await settle();
}

/** A handler whose reply never arrives. */
export const lostReply = () => Promise.reject(new TypeError('Network request failed'));
