import { WEB_VIEW_PAGE } from '@library/viewer/generated/page';
import { File } from 'expo-file-system';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PageHostProps } from './pageHostTypes';

const PAGE_NAME = 'viewer.html';

/** Runs the page engine in a web view. Its page lies in the book's folder, the only one that iOS lets it read. */
export function PageHost({ folderUrl, onEvent, ref }: PageHostProps): ReactElement | null {
  const webView = useRef<WebView>(null);
  const [pageUrl, setPageUrl] = useState<string>();
  const [life, setLife] = useState(0);
  const restart = (): void => setLife((count) => count + 1);

  useEffect(() => {
    const page = new File(folderUrl!, PAGE_NAME);
    page.write(WEB_VIEW_PAGE);
    setPageUrl(page.uri);
  }, [folderUrl]);

  useImperativeHandle(ref, () => ({
    send: (command) => webView.current?.injectJavaScript(`window.receiveCommand(${JSON.stringify(command)});true`),
  }));

  if (!pageUrl) return null;
  return (
    <WebView
      key={life}
      ref={webView}
      source={{ uri: pageUrl }}
      allowingReadAccessToURL={folderUrl!}
      allowFileAccess
      // An address outside this list would be handed to the browser unasked. Listing all lets the next line refuse it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) =>
        url === 'about:blank' || (url.startsWith('file:') && url.endsWith(`/${PAGE_NAME}`))
      }
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data))}
      onError={() => onEvent({ type: 'failed' })}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      domStorageEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      automaticallyAdjustContentInsets={false}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
