import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { confirm } from '../store/dialog';

// Below full quality and in this mode, an iPhone hands over a JPEG in place of its HEIC.
const OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.7,
  preferredAssetRepresentationMode: 'compatible',
};

const SOURCES = {
  camera: {
    title: 'Camera access is off',
    needs: 'the camera',
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    open: () => ImagePicker.launchCameraAsync(OPTIONS),
  },
  gallery: {
    title: 'Photo access is off',
    needs: 'your photos',
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    open: (most) =>
      ImagePicker.launchImageLibraryAsync({
        ...OPTIONS,
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      }),
  },
};

/**
 * Gives up to `most` photos, each with a `uri`, from the `camera` or the `gallery`. Without
 * permission it gives none, explains its `purpose` ("to check your ID") and offers the settings.
 */
export async function pickPhotos({ source, purpose, most = 1 }) {
  const { title, needs, ask, open } = SOURCES[source];
  if ((await ask()).granted) return (await open(most)).assets?.slice(0, most) ?? [];

  const message = `Aliquot needs ${needs} ${purpose}. You can allow it in your phone’s settings.`;
  if (await confirm({ title, message, confirmLabel: 'Open settings' }))
    await Linking.openSettings();
  return [];
}

/** A multipart body of text `fields`, with `photos` under `name`. Post it with `UPLOAD`. */
export function formWithPhotos(fields, name, photos) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  for (const { file, uri, mimeType } of photos) {
    // A browser gives the file itself. A phone reads it from its `uri` while sending.
    form.append(name, file ?? { uri, name: 'photo', type: mimeType ?? 'image/jpeg' });
  }
  return form;
}

/** Request options for a body with photos, which a slow network needs longer to carry. */
export const UPLOAD = { timeout: 90_000, headers: { 'Content-Type': 'multipart/form-data' } };
