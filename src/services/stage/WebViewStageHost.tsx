import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { MainBundlePath } from 'react-native-fs';
import { WebView } from 'react-native-webview';
import type { StageHostProps } from '../services';

const FOLDER = Platform.select({
  android: 'file:///android_asset/stage/',
  default: encodeURI(`file://${MainBundlePath}/stage/`),
});
const SOURCE = { uri: `${FOLDER}index.html` };

// The web view hands any address outside this list to the system's browser. With every address
// listed, each comes to `isStagePage` and is refused there.
const EVERY_ORIGIN = ['*'];

// iOS may report the bundle's path with or without its leading /private.
const isStagePage = ({ url }: { url: string }): boolean =>
  url.startsWith('file:///') && url.endsWith('/stage/index.html');

export function WebViewStageHost({ ref, onMessage, onGone }: StageHostProps): ReactElement {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ post: message => view.current?.postMessage(message) }), []);

  return (
    <WebView
      ref={view}
      source={SOURCE}
      allowFileAccess={false}
      allowingReadAccessToURL={FOLDER}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isStagePage}
      setSupportMultipleWindows={false}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onGone}
      onContentProcessDidTerminate={onGone}
      onRenderProcessGone={onGone}
      cacheEnabled={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
