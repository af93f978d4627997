import { StyleSheet } from 'react-native';

import { FONTS } from '../../design/typography';
import { useStyles } from '../../design/useStyles';
import { Text } from '../primitives/Text';

/** Draws `segments`, a list of {text, isMatch}, after an optional `prefix`, marking the matches. */
export function HighlightedText({ segments, prefix, variant, ...textProps }) {
  const styles = useStyles(createStyles);

  return (
    <Text variant={variant} {...textProps}>
      {prefix}
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text
            key={index}
            variant={variant}
            color="highlightText"
            style={[styles.match, variant === 'caption' && styles.emphasis]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    match: { backgroundColor: colors.accentSubtle },
    emphasis: { fontFamily: FONTS.semibold },
  });
}
