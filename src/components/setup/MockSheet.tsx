import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStartSession } from '../../hooks/useStartSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { neededToPass } from '../../rules/solo/results';
import { mockFormat, mockLength } from '../../rules/study/mock';
import { selectActive } from '../../stores/sessions';
import { changeSettings } from '../../stores/settings';
import * as text from '../../text';
import { flex, surfaces } from '../../theme';
import { Button } from '../Button';
import { Options } from '../Options';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import type { SetupSheetProps } from './SoloSheet';

export function MockSheet({ bank: { state }, onClose }: SetupSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const adult = useAppSelector(({ settings }) => settings.adult);
  const unfinished = useAppSelector((s) => selectActive(s, { code: state.code, slot: 'mock' }) !== null);
  const { start, resume, dialog } = useStartSession(state.code, onClose);
  const format = mockFormat(state, adult);
  const length = mockLength(format);

  const footer = (
    <>
      {unfinished && <Button testID="mock-resume" label={text.setup.mockResume} onPress={() => resume('mock')} />}
      <Button
        testID="mock-start"
        kind={unfinished ? 'secondary' : 'primary'}
        label={unfinished ? text.setup.mockRestart : text.setup.mockStart}
        onPress={() => start({ kind: 'mock' })}
      />
    </>
  );
  return (
    <Sheet title={text.setup.mockTitle} onClose={onClose} footer={footer} dialog={dialog}>
      <Options
        label={text.setup.age}
        options={[false, true]}
        value={adult}
        nameOf={(isAdult) => (isAdult ? text.setup.adult : text.setup.minor)}
        onChange={(isAdult) => dispatch(changeSettings({ adult: isAdult }))}
      />
      <View style={[surfaces.inset, flex.tight]}>
        <Text variant="strong">{text.setup.mockFormat(length, neededToPass(length, state.passMarkPct))}</Text>
        {format.minSigns ? (
          <Text variant="strong">{text.setup.mockSigns(format.minSigns, format.mix.signs)}</Text>
        ) : null}
        <Text>{text.setup.mockRules}</Text>
        <Text variant="detail">{`${text.common.passMark(state)}. ${state.lengthOfficial ? text.setup.mockMixOurs : text.setup.mockUnofficial}`}</Text>
      </View>
    </Sheet>
  );
}
