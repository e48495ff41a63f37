import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { PhoneSignInScreen } from './PhoneSignInScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const routes = [
  { name: 'Welcome', path: 'welcome', getComponent: () => WelcomeScreen },
  { name: 'SignIn', path: 'sign-in', getComponent: () => SignInScreen },
  { name: 'SignUp', path: 'sign-up', getComponent: () => SignUpScreen },
  { name: 'PhoneSignIn', path: 'phone-sign-in', getComponent: () => PhoneSignInScreen },
  { name: 'ForgotPassword', path: 'forgot-password', getComponent: () => ForgotPasswordScreen },
];
