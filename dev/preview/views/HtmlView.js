import { useState } from 'react';
import { useColorScheme, View } from 'react-native';

export function HtmlView({ html, onLinkPress }) {
  const [height, setHeight] = useState(0);
  const colorScheme = useColorScheme();

  function handleLoad({ currentTarget: { contentDocument, contentWindow } }) {
    const root = contentDocument.documentElement;
    // A frame is transparent only while its color scheme equals that of its document.
    root.style.colorScheme = colorScheme;
    root.style.overflow = 'hidden';
    new contentWindow.ResizeObserver(() => setHeight(root.offsetHeight)).observe(root);
    contentDocument.addEventListener('click', (event) => {
      event.preventDefault();
      const link = event.target.closest('a[href]');
      if (link) onLinkPress(link.href);
    });
  }

  return (
    <View>
      <iframe
        title="Notes"
        srcDoc={html}
        sandbox="allow-same-origin"
        onLoad={handleLoad}
        style={{ width: '100%', height, border: 0, colorScheme }}
      />
    </View>
  );
}
