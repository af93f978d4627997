import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// The native pickers work in the device's time zone, so both directions use local time.
export const toLocalDate = (calendarDate) => (calendarDate ? parseISO(calendarDate) : new Date());
export const toCalendarDate = (localDate) => lightFormat(localDate, 'yyyy-MM-dd');
