import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getAdapter, toFormData } from 'axios';
import * as ImagePicker from 'expo-image-picker';
import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Linking } from 'react-native';
import { App } from '../src/App';
import { api, http } from '../src/api/client';
import { beginSession } from '../src/store/session';
import { newLogin, pressControl } from './support/app';
import { pickDate } from './support/phone';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PHOTO = {
  uri: pathToFileURL(require.resolve('../assets/icon.png')).href,
  mimeType: 'image/png',
};

/** Does what a phone's network layer does with a form: it reads each `uri` while sending. */
function sendFormsAsAPhoneDoes() {
  const sentParts = [];
  const { adapter } = http.defaults;
  const contentOf = ({ string, uri }) => string ?? readFileSync(fileURLToPath(uri));
  http.defaults.adapter = (request) => {
    if (!(request.data instanceof FormData)) return getAdapter('http')(request);
    const data = toFormData({});
    for (const part of request.data.getParts()) {
      sentParts.push(part);
      data.append(part.fieldName, contentOf(part), part.name);
    }
    return getAdapter('http')({ ...request, data });
  };
  return { sentParts, restore: () => void (http.defaults.adapter = adapter) };
}

async function reachThePhotoStep() {
  await beginSession(await api.post('/auth/register', { ...newLogin(), displayName: 'Mei Tan' }));
  render(<App />);
  await pressControl('Open live account');
  fireEvent.changeText(await screen.findByLabelText('Legal name'), 'Tan Mei Ling');
  fireEvent.changeText(screen.getByLabelText('Tax ID'), 'S1234567D');
  await pressControl('Date of birth');
  pickDate(new Date(1990, 4, 17));
  await pressControl('Country of residence: Choose');
  fireEvent.changeText(await screen.findByLabelText('Search countries'), 'sing');
  await pressControl('Singapore');
  await pressControl('Continue');
}

test('a denied camera or gallery is explained, with a way to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await reachThePhotoStep();

  await pressControl('Gallery');
  expect(
    await screen.findByText(/needs your photos to add a picture of your ID/),
  ).toBeOnTheScreen();
  await pressControl('Not now');
  await pressControl('Camera');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await pressControl('Open settings');

  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('the ID photo is uploaded by its uri, and onboarding ends on "Account under review"', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [PHOTO] });
  const network = sendFormsAsAPhoneDoes();
  await reachThePhotoStep();
  await pressControl('Camera');
  await screen.findByLabelText('Your ID photo');
  await pressControl('Continue');
  for (const answer of ['Up to 3 years', 'In 1 to 5 years', 'Up to half', 'Up to 30%'])
    await pressControl(answer, 'radio');
  await pressControl('Continue');
  await pressControl('Submit application');

  await screen.findByText(/simulated prices and money/);
  expect(await screen.findByRole('button', { name: 'Practise in demo' })).toBeOnTheScreen();
  expect(network.sentParts.at(-1)).toMatchObject({
    fieldName: 'idImage',
    uri: PHOTO.uri,
    type: 'image/png',
  });
  expect(await api.get('/kyc')).toMatchObject({ dob: '1990-05-17', country: 'SG' });
  network.restore();
});
