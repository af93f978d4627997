import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DURATIONS_MS } from '../../design/motion';
import { useStyles } from '../../design/useStyles';
import { ThemeGradient } from '../themes/ThemeGradient';

/** The image at `uri`, cropped to fill `style`. A missing or unreadable file shows the gradient. */
export function CoverImage({ uri, theme, iconSize, style }) {
  const [failedUri, setFailedUri] = useState(null);
  const styles = useStyles(createStyles);

  if (!uri || uri === failedUri)
    return <ThemeGradient theme={theme} iconSize={iconSize} style={style} />;

  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit="cover"
      // The file is already local, so a disk cache would only duplicate it.
      cachePolicy="memory"
      transition={DURATIONS_MS.fade}
      accessibilityLabel=""
      onError={() => setFailedUri(uri)}
      style={[styles.image, style]}
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    image: { backgroundColor: colors.surface },
  });
}
