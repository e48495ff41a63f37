import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/kit';
import { refresh } from '../../hooks/useApi';

/** Gives `finish(request, news)`, which awaits a change, reads `path` again and goes back. */
export function useFinish(path = '/me') {
  const navigation = useNavigation();
  return async (request, news) => {
    await request;
    await refresh(path);
    showToast(news);
    if (navigation.isFocused()) navigation.goBack();
  };
}
