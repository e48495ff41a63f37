import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { App } from '../src/App';
import { api } from '../src/api/client';
import { newLogin, renderSignedIn } from './support/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a visitor signs up and tries the demo, and the token goes to secure storage', async () => {
  const { email, password } = newLogin();
  render(<App />);
  await press('Create account');
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Mei Tan');
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign up');
  await press('Try demo');

  expect(await screen.findByText(/Demo account/)).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('token')).toMatch(/^[\w-]{43}$/);
});

test('a token that the server has ended leads back to Welcome', async () => {
  await renderSignedIn();
  await act(() => api.post('/auth/logout'));

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});
