import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { SERVER_URL } from '../../api/server-address';
import { colors } from '../../theme';
import { Failure, Loading } from '../kit';

const UNREACHED = { message: 'The page could not be reached. Check your network and try again' };

/** The in-app browser. A `url` that is only a path is on our own server. */
export function WebPage({ url, title }) {
  const browser = useRef(null);
  const cover = (content) => <View style={styles.cover}>{content}</View>;
  return (
    <WebView
      ref={browser}
      aria-label={title}
      source={{ uri: url.startsWith('/') ? SERVER_URL + url : url }}
      incognito
      startInLoadingState
      renderLoading={() => cover(<Loading />)}
      renderError={() =>
        cover(<Failure error={UNREACHED} onRetry={() => browser.current.reload()} />)
      }
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.white },
});
