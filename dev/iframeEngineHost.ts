import { loadEnginePageUri } from '../src/services/engine/enginePageAsset';
import type { EngineLink, PageInstance } from '../src/services/engine/hostedTransport';

/** Stands in for the object that react-native-webview injects before a page's scripts run. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

async function createPageUrl(): Promise<string> {
  const response = await fetch(await loadEnginePageUri());
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  const parts = [BRIDGE_SCRIPT, await response.blob()];
  return URL.createObjectURL(new Blob(parts, { type: 'text/html' }));
}

/** Returns a function that unmounts the frame. */
function mountFrame(page: PageInstance): () => void {
  const frame = document.createElement('iframe');
  frame.title = 'Math engine';
  frame.hidden = true;
  // Like the WebView, a sandboxed frame has its own origin and process.
  frame.sandbox.add('allow-scripts');

  const receiveMessage = ({ source, data }: MessageEvent<string>): void => {
    if (source === frame.contentWindow) page.receiveMessage(data);
  };
  window.addEventListener('message', receiveMessage);
  page.connect({ postMessage: (message) => frame.contentWindow?.postMessage(message, '*') });
  document.body.append(frame);

  createPageUrl().then(
    (url) => {
      frame.onload = () => URL.revokeObjectURL(url);
      frame.src = url;
    },
    (error: Error) => page.reportLoadError(error.message),
  );

  return () => {
    window.removeEventListener('message', receiveMessage);
    frame.remove();
  };
}

/** The preview's stand-in for WebViewEngineHost: runs the same page in a hidden iframe. */
export function startIframeEngineHost({ pageInstance }: EngineLink): void {
  let unmountFrame = mountFrame(pageInstance.getState());
  pageInstance.subscribe((page) => {
    unmountFrame();
    unmountFrame = mountFrame(page);
  });
}
