import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate, toLocalDate } from './calendarDate';

/** Opens the system's date dialog while mounted. `value` is 'YYYY-MM-DD' or null. */
export function AndroidDatePicker({ value, onConfirm, onCancel }) {
  const confirmDate = useEffectEvent((date) => onConfirm(toCalendarDate(date)));
  const cancelDialog = useEffectEvent(() => onCancel());
  const getInitialDate = useEffectEvent(() => toLocalDate(value));

  // The library's component would reopen the dialog, and reset its selection, on every render.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
