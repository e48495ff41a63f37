import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { PhoneSignInScreen } from './PhoneSignInScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const routes = [
  { name: 'Welcome', path: 'welcome', component: WelcomeScreen },
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { name: 'SignUp', path: 'sign-up', component: SignUpScreen },
  { name: 'PhoneSignIn', path: 'phone-sign-in', component: PhoneSignInScreen },
  { name: 'ForgotPassword', path: 'forgot-password', component: ForgotPasswordScreen },
];
