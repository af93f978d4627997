import { Text as NativeText, StyleSheet } from 'react-native';

import { CAPPED_FONT_SCALE, TYPOGRAPHY } from '../../design/typography';
import { useColors } from '../../design/useColors';

/**
 * `variant` is a key of TYPOGRAPHY and `color` the name of a color token. Text aligns with the
 * layout, whatever its script, so that an Arabic name lines up with the text below it.
 */
export function Text({ variant = 'body', color = 'text', align = 'left', style, ...textProps }) {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? CAPPED_FONT_SCALE : undefined}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);
