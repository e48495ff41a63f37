import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { App } from '../src/App';
import { api } from '../src/api/client';
import { newLogin, pressControl, renderSignedIn } from './support/app';

test('a visitor signs up and tries the demo, and the token goes to secure storage', async () => {
  const { email, password } = newLogin();
  render(<App />);
  await pressControl('Create account');
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Mei Tan');
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressControl('Sign up');
  await pressControl('Try demo');

  expect(await screen.findByText(/Demo account/)).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('token')).toMatch(/^[\w-]{43}$/);
});

test('a token that the server has ended leads back to Welcome', async () => {
  await renderSignedIn();
  await act(() => api.post('/auth/logout'));

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});
