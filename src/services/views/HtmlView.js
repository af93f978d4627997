import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

// Injected scripts run even though the document's Content Security Policy allows none.
// Link clicks are cancelled here, because Android navigates when the app takes 250 ms to refuse.
const BRIDGE_SCRIPT = `(() => {
  const sendMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const root = document.documentElement;
  new ResizeObserver(() => sendMessage({ height: root.getBoundingClientRect().height })).observe(root);
  document.addEventListener('click', (event) => {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    sendMessage({ url: link.href });
  });
})(); true;`;

// URLs outside the whitelist would skip isDocumentRequest and be handed to the system.
const ALL_ORIGINS = ['*'];
// The web view warns on iOS when this prop is a new array.
const NO_DATA_DETECTORS = ['none'];

const isDocumentRequest = ({ url }) => url === 'about:blank';

/** Shows the document `html` on a transparent background, as high as its content. */
export function HtmlView({ html, onLinkPress }) {
  // A web view without height is never laid out, so it could not report one.
  const [height, setHeight] = useState(1);
  const [processExitCount, setProcessExitCount] = useState(0);

  function handleMessage({ nativeEvent }) {
    const message = JSON.parse(nativeEvent.data);
    if (message.url) onLinkPress?.(message.url);
    else setHeight(Math.max(1, Math.ceil(message.height)));
  }

  // The system ends the content process under memory pressure, which leaves the view blank.
  const handleProcessExit = () => setProcessExitCount((count) => count + 1);

  return (
    <View>
      <WebView
        key={processExitCount}
        source={{ html }}
        containerStyle={[styles.container, { height }]}
        style={styles.webView}
        injectedJavaScript={BRIDGE_SCRIPT}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isDocumentRequest}
        onMessage={handleMessage}
        onContentProcessDidTerminate={handleProcessExit}
        onRenderProcessGone={handleProcessExit}
        scrollEnabled={false}
        overScrollMode="never"
        showsVerticalScrollIndicator={false}
        setBuiltInZoomControls={false}
        automaticallyAdjustContentInsets={false}
        allowsLinkPreview={false}
        dataDetectorTypes={NO_DATA_DETECTORS}
        contentMode="mobile"
        textZoom={100}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 0 },
  webView: { backgroundColor: 'transparent' },
});
