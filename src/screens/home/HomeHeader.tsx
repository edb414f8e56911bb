import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Press } from '../../components/Press';
import { Text } from '../../components/Text';
import { useLargeText } from '../../hooks/useTextScale';
import type { State } from '../../rules/bank/states';
import * as text from '../../text';
import { flex, size, space } from '../../theme';

export function HomeHeader({ state, returning }: { state: State; returning: boolean }): ReactNode {
  const navigation = useNavigation();
  const label = text.home.state(state.name, state.free);
  return (
    <View style={useLargeText() ? styles.stacked : styles.header}>
      <View style={styles.words}>
        <Text role="heading" variant="title">
          {returning ? text.home.returnTitle : text.home.firstTitle}
        </Text>
        <Press
          aria-label={text.home.changeState(label)}
          onPress={() => navigation.navigate('States')}
          style={styles.state}
        >
          <Pill icon="location" label={label}>
            <Icon name="chevron-down" size={14} />
          </Pill>
        </Press>
      </View>
      <View style={flex.wrap}>
        <IconButton icon="time-outline" label={text.history.title} onPress={() => navigation.navigate('History')} />
        <IconButton
          icon="settings-outline"
          label={text.settings.title}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.xs,
    marginTop: space.xs,
  },
  stacked: { flexDirection: 'column-reverse' },
  words: { flexShrink: 1, alignItems: 'flex-start' },
  state: { minHeight: size.target, maxWidth: '100%', justifyContent: 'center', marginBottom: -space.xs },
});
