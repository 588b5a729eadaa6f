import { ApiError } from '@carpool/contract/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import type { Handlers } from '../../../test/fake-server';
import {
  aUser,
  renderApp,
  renderScreen,
  requests,
  serve,
  setOnline,
  settle,
} from '../../../test/render';
import { useSession } from '../../api/session';
import { useAttempt } from './attempt';
import { SignInScreen } from './sign-in-screen';

const requestId = '00000000-0000-4000-8000-00000000000b';
const server: Handlers = {
  requestCode: () => ({ requestId, resendAfterS: 60, expiresInS: 300 }),
  codeDelivery: () => ({ delivery: 'delivered' }),
};

async function press(name: string, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

async function askForCode(handlers: Handlers = {}) {
  await renderScreen(SignInScreen, { server: { ...server, ...handlers } });
  await type('Phone number', '97 12 34 56');
  await press('Send the code');
}

beforeEach(() => useAttempt.setState({ attempt: null }));

test('a Togo number signs in, gives a name, and returns to the screen that asked', async () => {
  useSession.setState({ deviceKey: 'earlier' });
  await renderApp('Notifications', {
    server: {
      ...server,
      verifyCode: () => ({
        token: 'token',
        user: aUser({ displayName: null }),
        deviceKey: 'renewed',
      }),
      updateMe: ({ body }) => aUser(body),
      listNotifications: () => ({ items: [], unreadCount: 0 }),
    },
  });
  await press('Sign in');
  await press('Togo +228', 'radio');
  await type('Phone number', '90.11.23.45');
  await press('Send the code');
  await type('6-digit code', '482 913');
  await type('Your name', 'Sample User');
  await press('Continue');

  await screen.findByText('Nothing new');
  expect(requests.find(({ name }) => name === 'verifyCode')?.input.body).toEqual({
    phone: '+22890112345',
    code: '482913',
    requestId,
    deviceKey: 'earlier',
  });
  expect(useSession.getState().deviceKey).toBe('renewed');
});

test.each([
  ['a 429', new ApiError('rate_limited')],
  ['a timeout', new Error('Aborted')],
])('%s says that the code could not be sent, and keeps the cooldown', async (_, failure) => {
  await askForCode({ requestCode: () => Promise.reject(failure) });
  await screen.findByText('Could not send code, try again');
  expect(screen.getByRole('button', { name: /Send again in \d+\ss/ })).toBeDisabled();
  // The message may have gone although the reply was lost.
  await press('I have received a code');
  await screen.findByLabelText('6-digit code');
});

test('offline, nothing is sent and there is no wait', async () => {
  await renderScreen(SignInScreen, { server });
  await setOnline(false);
  await type('Phone number', '0197123456');
  await press('Send the code');
  await screen.findByText('No connection, try again');
  expect(screen.getByRole('button', { name: 'Send the code' })).toBeEnabled();
});

test.each([
  ['not_on_whatsapp', /not on WhatsApp/],
  ['failed', 'Could not send code, try again'],
] as const)('a delivery that WhatsApp later reports as %s is shown', async (delivery, text) => {
  await askForCode({ codeDelivery: () => ({ delivery }) });
  await screen.findByText(text);
});

test('the code step is resumed after leaving it, and words each refusal', async () => {
  await askForCode();
  await screen.findByLabelText('6-digit code');
  screen.unmount();
  await renderScreen(SignInScreen);

  for (const [code, text] of [
    ['wrong_code', 'Wrong code. 4 tries left.'],
    ['code_expired', /has expired/],
    ['account_suspended', /suspended/],
  ] as const) {
    serve({ verifyCode: () => Promise.reject(new ApiError(code)) });
    await type('6-digit code', '111111');
    await screen.findByText(text);
  }
  await setOnline(false);
  await type('6-digit code', '222222');
  await screen.findByText('No connection, try again');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('222222');
});
