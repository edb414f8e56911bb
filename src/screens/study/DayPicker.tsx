import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { dayOf, startOf } from '../../rules/study/days';
import * as text from '../../text';
import { colors, flex } from '../../theme';

/** Days are local calendar days, as YYYY-MM-DD. */
export interface DayPickerProps {
  label: string;
  day: string | null;
  first: string;
  last: string;
  onChange: (day: string | null) => void;
}

/** The system's own calendar: a dialog on Android, and a sheet on iOS. */
export function DayPicker({ label, day, first, last, onChange }: DayPickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const calendar = {
    mode: 'date' as const,
    value: new Date(startOf(day ?? first)),
    minimumDate: new Date(startOf(first)),
    maximumDate: new Date(startOf(last)),
    onValueChange(_: unknown, date: Date): void {
      setOpen(false);
      onChange(dayOf(date.getTime()));
    },
  };
  return (
    <>
      <Button
        kind="secondary"
        icon="calendar-outline"
        label={day ? dayjs(day).format(text.readiness.dateFormat) : text.readiness.pickDate}
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setOpen(true))}
        style={flex.grow}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...calendar} display="inline" themeVariant="light" accentColor={colors.primary} />
        </Sheet>
      )}
    </>
  );
}
