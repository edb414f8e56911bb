import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Pair } from '../../components/Pair';
import { Heading, Text } from '../../components/Text';
import { showShareOutcome } from '../../components/Toasts';
import { copyText, shareText } from '../../services/share';
import * as text from '../../text';
import { flex, surfaces } from '../../theme';
import { liveLook } from '../../theme/live';

export const Invite = ({ code, link }: { code: string; link: string | null }): ReactNode => (
  <View style={[surfaces.outlined, flex.stack]}>
    <View>
      <Heading centre>{text.live.code}</Heading>
      <Text testID="live-code" selectable variant="display" fixed={liveLook.code} centre style={styles.code}>
        {code}
      </Text>
    </View>
    <Pair>
      <Button
        kind="secondary"
        icon="copy-outline"
        label={text.live.copy}
        onPress={() => copyText(code).then(showShareOutcome)}
      />
      <Button
        kind="secondary"
        icon="share-outline"
        label={text.live.share}
        onPress={() => shareText(text.live.invite(code, link)).then(showShareOutcome)}
      />
    </Pair>
  </View>
);

const styles = StyleSheet.create({ code: { letterSpacing: liveLook.codeTracking } });
