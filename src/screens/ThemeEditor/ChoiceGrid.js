import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../components/forms/FieldLabel';
import { SPACING } from '../../design/spacing';

/** A labelled radio group whose `choices` are spread over rows of `columnCount`. */
export function ChoiceGrid({ label, choices, columnCount, renderChoice }) {
  const rows = Array.from({ length: Math.ceil(choices.length / columnCount) }, (_, rowIndex) =>
    choices.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <View style={styles.group}>
      <FieldLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {rows.map((row) => (
          <View key={row[0].label} style={styles.row}>
            {row.map((choice) => (
              <View key={choice.label}>{renderChoice(choice)}</View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
