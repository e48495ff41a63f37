import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const routes = [
  { name: 'Welcome', path: 'welcome', component: WelcomeScreen },
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { name: 'SignUp', path: 'sign-up', component: SignUpScreen },
];
