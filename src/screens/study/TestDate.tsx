import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { FieldNote } from '../../components/Field';
import { Heading } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { StateCode } from '../../rules/bank/states';
import { DAY_MS, dayOf } from '../../rules/study/days';
import type { Learner } from '../../rules/study/progress';
import { changeSettings } from '../../stores/settings';
import * as text from '../../text';
import { flex } from '../../theme';
import { DayPicker } from './DayPicker';

const FURTHEST_MS = 731 * DAY_MS;

export function TestDate({ code, learner: { testDate, now } }: { code: StateCode; learner: Learner }): ReactNode {
  const dispatch = useAppDispatch();
  const testDates = useAppSelector(({ settings }) => settings.testDates);
  // A date that is being typed passes through days that are out of range.
  const [refused, setRefused] = useState<string | null>(null);
  const [first, last] = [dayOf(now), dayOf(now + FURTHEST_MS)];

  function choose(day: string | null): void {
    const fits = day === null || (day.length === first.length && day >= first && day <= last);
    setRefused(fits ? null : day);
    if (fits) dispatch(changeSettings({ testDates: { ...testDates, [code]: day } }));
  }

  return (
    <View style={flex.tight}>
      <Heading>{text.readiness.testDate}</Heading>
      <View style={flex.row}>
        <DayPicker
          label={text.readiness.testDate}
          day={refused ?? testDate}
          first={first}
          last={last}
          onChange={choose}
        />
        {testDate && <IconButton icon="close" label={text.readiness.clearDate} onPress={() => choose(null)} />}
      </View>
      <FieldNote hint={testDate ? undefined : text.readiness.testDateHint} error={refused && text.readiness.badDate} />
    </View>
  );
}
