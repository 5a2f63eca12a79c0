import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

/** The system's calendar, shown while it is mounted. Its dates are YYYY-MM-DD. */
export function DatePicker({ value, onPick, onDismiss }) {
  return (
    <DateTimePicker
      value={parseISO(value)}
      // Android always shows a dialog.
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      onValueChange={(_event, date) => onPick(lightFormat(date, 'yyyy-MM-dd'))}
      onDismiss={onDismiss}
    />
  );
}
