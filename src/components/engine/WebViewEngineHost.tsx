import { type ReactElement, useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useStore } from 'zustand';
import { loadEnginePageUri } from '../../services/engine/enginePageAsset';
import type { EngineLink, PageInstance } from '../../services/engine/hostedTransport';

const ORIGIN_WHITELIST = ['file://*'];
const ASSET_ERROR_CAUSE = 'Its files could not be unpacked. Free some space and try again.';

function EnginePageView({ page }: { page: PageInstance }): ReactElement | null {
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    loadEnginePageUri().then(setUri, (error: unknown) => {
      console.warn('loadEnginePageUri failed', error);
      page.reportLoadError(ASSET_ERROR_CAUSE);
    });
    return page.reportUnmount;
  }, [page]);

  if (uri === null) return null;
  return (
    <WebView
      testID="engine-web-view"
      ref={(webView) => page.connect(webView)}
      source={{ uri }}
      originWhitelist={ORIGIN_WHITELIST}
      // iOS may report the page's own URL in another form (/private/var for /var).
      onShouldStartLoadWithRequest={({ url }) => url.endsWith(uri.slice(uri.lastIndexOf('/')))}
      allowFileAccess
      // Pyodide adapts to iOS by the user agent, which an iPad's desktop mode would replace.
      contentMode="mobile"
      fraudulentWebsiteWarningEnabled={false}
      onMessage={({ nativeEvent }) => page.receiveMessage(nativeEvent.data)}
      onError={({ nativeEvent }) => page.reportLoadError(nativeEvent.description)}
      onContentProcessDidTerminate={page.reportTermination}
      onRenderProcessGone={page.reportTermination}
    />
  );
}

/** Runs the engine page in an invisible WebView. Mount it once, outside the navigator. */
export function WebViewEngineHost({ link }: { link: EngineLink }): ReactElement {
  const page = useStore(link.pageInstance);

  useEffect(() => {
    link.setInBackground(AppState.currentState === 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      link.setInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, [link]);

  return (
    <View style={styles.host} aria-hidden>
      <EnginePageView key={page.key} page={page} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`, with which iOS never mounts the WebView.
  host: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
