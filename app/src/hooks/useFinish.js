import { useNavigation } from '@react-navigation/native';
import { showToast } from '../components/kit';
import { refresh } from './useApi';

/** Awaits a change, reads `path` again and tells the `news`. */
export async function finishInPlace(request, news, path = '/me') {
  await request;
  await refresh(path);
  showToast(news);
}

/** Gives `finish(request, news)`, which does the same and then goes back. */
export function useFinish(path) {
  const navigation = useNavigation();
  return async (request, news) => {
    await finishInPlace(request, news, path);
    if (navigation.isFocused()) navigation.goBack();
  };
}
