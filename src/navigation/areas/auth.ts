import { SignInScreen } from '../../view/screens/auth/SignInScreen';
import { SignUpScreen } from '../../view/screens/auth/SignUpScreen';
import { WelcomeScreen } from '../../view/screens/auth/WelcomeScreen';
import { defineScreen } from '../defineScreen';

export type AuthParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
};

export const AUTH_SCREENS = [
  defineScreen('Welcome', WelcomeScreen, { audience: 'signedOut' }),
  defineScreen('SignUp', SignUpScreen, { audience: 'signedOut' }),
  defineScreen('SignIn', SignInScreen, { audience: 'signedOut' }),
];
