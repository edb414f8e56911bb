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
  // iOS reports every turn of its month wheel as a change, so its choice waits for Done.
  const [draft, setDraft] = useState<string | null>(null);
  const start = day && day > first ? day : first;
  const calendar = (shown: string, onPick: (picked: string) => void) => ({
    mode: 'date' as const,
    value: new Date(startOf(shown)),
    minimumDate: new Date(startOf(first)),
    maximumDate: new Date(startOf(last)),
    onValueChange: (_: unknown, date: Date): void => onPick(dayOf(date.getTime())),
  });
  function finish(): void {
    onChange(draft);
    setDraft(null);
  }
  return (
    <>
      <Button
        kind="secondary"
        icon="calendar-outline"
        label={day ? dayjs(day).format(text.readiness.dateFormat) : text.readiness.pickDate}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar(start, onChange)) : setDraft(start)
        }
        style={flex.grow}
      />
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label={text.common.done} onPress={finish} />}
        >
          <DateTimePicker
            {...calendar(draft, setDraft)}
            display="inline"
            themeVariant="light"
            accentColor={colors.primary}
          />
        </Sheet>
      )}
    </>
  );
}
