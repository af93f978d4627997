import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { formatCalendarDate } from '../../domain/dateFormatting';
import { useServices } from '../../store/AppContext';
import { IconButton } from '../primitives/IconButton';
import { SelectField } from './SelectField';

/** `value` is a calendar date, 'YYYY-MM-DD', or null. `onChange` receives the same. */
export function DateField({ label, isUserLabel, value, error, onChange }) {
  const { views, locale } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function changeValue(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <View>
      <SelectField
        label={label}
        isUserLabel={isUserLabel}
        valueText={value ? formatCalendarDate(value, locale.languageTag) : null}
        placeholder="Choose a date"
        icon="calendar-outline"
        error={error}
        isOpen={isOpen}
        onPress={togglePicker}
        trailing={
          value ? (
            <IconButton
              icon="close-circle-outline"
              variant="plain"
              label={`Clear ${label}`}
              onPress={() => changeValue(null)}
            />
          ) : null
        }
      />
      {/* A dialog on Android. On iOS a calendar below the row, which a second press closes. */}
      {isOpen ? (
        <views.DatePicker
          value={value || null}
          accessibilityLabel={label}
          onConfirm={changeValue}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </View>
  );
}
