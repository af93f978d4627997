import { StyleSheet, useWindowDimensions } from 'react-native';
import { Section } from '../../components/primitives/Section';
import { Tile } from '../../components/primitives/Tile';
import { SPACING } from '../../design/spacing';

const MIN_TILE_WIDTH = 80;

/** `actions` are Tile props. With large text the row wraps, so that no word is broken. */
export function ActionTiles({ actions }) {
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <Section style={styles.row}>
      {actions.map((action) => (
        <Tile key={action.label} {...action} style={{ minWidth }} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: 16 },
});
