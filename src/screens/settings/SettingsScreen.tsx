import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { Toggle } from '../../components/Toggle';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { nameProblem, normalizeName } from '../../rules/names';
import { report } from '../../services/diagnostics';
import { resetProgress } from '../../stores/history';
import { changeSettings } from '../../stores/settings';
import * as text from '../../text';

function DisplayName(): ReactNode {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(useAppSelector(({ settings }) => settings.displayName));
  function change(name: string): void {
    setTyped(name);
    if (nameProblem(name) !== 'tooLong') dispatch(changeSettings({ displayName: normalizeName(name) }));
  }
  const error = nameProblem(typed) === 'tooLong' ? text.settings.nameTooLong : null;
  return (
    <Field
      label={text.settings.name}
      hint={text.settings.nameHint}
      error={error}
      value={typed}
      onChangeText={change}
      autoCapitalize="words"
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const unlocked = useAppSelector(({ unlock }) => unlock.entitlement.unlocked);
  const [confirming, setConfirming] = useState(false);

  async function reset(): Promise<void> {
    try {
      await dispatch(resetProgress());
      showToast(text.settings.resetDone, 'success');
    } catch (error) {
      report('reset', error);
      showToast(text.settings.resetFailed);
    }
  }

  return (
    <Screen title={text.settings.title}>
      <View>
        <Toggle
          label={text.settings.sound}
          on={settings.sound}
          onChange={(sound) => dispatch(changeSettings({ sound }))}
        />
        <Toggle
          label={text.settings.haptics}
          on={settings.haptics}
          onChange={(haptics) => dispatch(changeSettings({ haptics }))}
        />
      </View>
      <DisplayName />
      <View>
        <Row title={text.readiness.testDate} onPress={() => navigation.navigate('Readiness')} />
        {!unlocked && <Row title={text.settings.unlock} onPress={() => navigation.navigate('Unlock')} />}
        <Row title={text.settings.about} onPress={() => navigation.navigate('About')} />
      </View>
      {unlocked && <Notice kind="success" message={text.settings.unlocked} />}
      <Button kind="danger" label={text.settings.reset} onPress={() => setConfirming(true)} />
      {confirming && (
        <Dialog
          title={text.settings.resetTitle}
          body={text.settings.resetBody}
          actions={[{ label: text.settings.resetAction, kind: 'danger', onPress: reset }]}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
