import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../components/forms/FieldLabel';
import { SPACING } from '../../design/spacing';

/** A labelled radio group whose `choices` are spread over rows of `columnCount`. */
export function ChoiceGrid({ label, choices, columnCount, renderChoice }) {
  return (
    <View style={styles.group}>
      <FieldLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {choices.map((choice) => (
          <View key={choice.label} style={[styles.cell, { width: `${100 / columnCount - 0.01}%` }]}>
            {renderChoice(choice)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -6 },
  cell: { alignItems: 'center' },
});
