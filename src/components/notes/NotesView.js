import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { TYPOGRAPHY } from '../../design/typography';
import { useColors } from '../../design/useColors';
import { useServices } from '../../store/AppContext';
import { Banner } from '../feedback/Banner';
import { Skeleton } from '../feedback/Skeleton';
import { useToast } from '../feedback/ToastContext';

async function loadRenderer(fonts) {
  const [{ createNotesHtml }, fontCss] = await Promise.all([
    import('../../formats/markdown/createNotesHtml'),
    fonts.getWebFontCss(),
  ]);
  return { createNotesHtml, fontCss };
}

/** Shows rendered Markdown, as high as its content. Links open in the browser. */
export function NotesView({ markdown }) {
  const { fonts, links, views } = useServices();
  const toast = useToast();
  const colors = useColors();
  const fontSize = TYPOGRAPHY.body.fontSize * useWindowDimensions().fontScale;
  const [renderer, setRenderer] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) loadRenderer(fonts).then(setRenderer, () => setHasFailed(true));
  }, [fonts, hasFailed]);

  const html = useMemo(
    () => renderer?.createNotesHtml(markdown, { colors, fontCss: renderer.fontCss, fontSize }),
    [colors, fontSize, markdown, renderer],
  );

  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        message="Couldn’t show the notes."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    );
  }
  if (!html) return <Skeleton height={TYPOGRAPHY.body.lineHeight} />;

  return (
    <views.HtmlView html={html} onLinkPress={(url) => links.openUrl(url).catch(toast.showError)} />
  );
}
