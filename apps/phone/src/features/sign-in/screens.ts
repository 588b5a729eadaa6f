import type { Screens } from '../../ui/navigation';

declare module '../../ui/navigation' {
  interface Routes {
    SignIn: undefined;
  }
}

export const signInScreens: Screens = {
  SignIn: {
    path: 'sign-in',
    load: () => import('./sign-in-screen').then((module) => module.SignInScreen),
  },
};
