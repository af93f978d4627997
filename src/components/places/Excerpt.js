import { StyleSheet } from 'react-native';

import { FONTS } from '../../design/typography';
import { useStyles } from '../../design/useStyles';
import { Text } from '../primitives/Text';

/** One line of `text` with `ranges` highlighted: sorted, disjoint [start, end) index pairs. */
export function Excerpt({ label, text, ranges }) {
  const styles = useStyles(createStyles);
  const parts = [];
  let offset = 0;
  for (const [start, end] of ranges) {
    parts.push(
      text.slice(offset, start),
      <Text key={start} variant="caption" style={styles.match}>
        {text.slice(start, end)}
      </Text>,
    );
    offset = end;
  }

  return (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      {label ? `${label}: ` : null}
      {parts}
      {text.slice(offset)}
    </Text>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    match: { fontFamily: FONTS.semibold, backgroundColor: colors.accentSubtle },
  });
}
