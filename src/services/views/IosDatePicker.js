import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { SPACING } from '../../design/spacing';
import { useColors } from '../../design/useColors';
import { toCalendarDate, toLocalDate } from './calendarDate';

/**
 * An inline calendar. `value` is 'YYYY-MM-DD' or null. It needs a Done button: the calendar reports
 * no change for the preselected day, and reports one when only the month wheel turns.
 */
export function IosDatePicker({ value, onConfirm, onCancel, accessibilityLabel }) {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(() => toLocalDate(value));

  return (
    <View style={styles.container}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        accentColor={colors.accentText}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
      <View style={styles.actions}>
        <Button label="Cancel" variant="outline" size="small" onPress={() => onCancel()} />
        <Button
          label="Done"
          variant="secondary"
          size="small"
          onPress={() => onConfirm(toCalendarDate(selectedDate))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'flex-end', gap: SPACING.sm },
});
