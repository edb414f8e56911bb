import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIT_LICENSE } from '../../../assets/generated/licenses';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { showShareOutcome } from '../../components/Toasts';
import { useAppSelector } from '../../hooks/useStore';
import { STATES } from '../../rules/bank/states';
import { diagnosticsText } from '../../services/diagnostics';
import { shareText } from '../../services/share';
import * as text from '../../text';
import { flex, surfaces } from '../../theme';

export function AboutScreen(): ReactNode {
  const installId = useAppSelector(({ device }) => device.installId);
  const { about } = text;
  return (
    <Screen title={about.title}>
      <View style={surfaces.inset}>
        <Text>{about.notAffiliated}</Text>
      </View>
      <Heading>{about.sources}</Heading>
      {Object.values(STATES).map(({ code, handbook, checkedOn }) => (
        <View key={code}>
          <Text variant="strong">{handbook}</Text>
          <Text variant="detail">{about.checked(dayjs(checkedOn).format(about.dateFormat))}</Text>
        </View>
      ))}
      <Text>{about.method}</Text>
      <Heading>{about.privacy}</Heading>
      <Text>{about.privacyBody}</Text>
      <Button
        kind="secondary"
        icon="share-outline"
        label={about.diagnostics}
        onPress={() => shareText(diagnosticsText(installId)).then(showShareOutcome)}
      />
      <Heading>{about.credits}</Heading>
      <View style={flex.tight}>
        {about.creditLines.map((line) => (
          <Text key={line} variant="detail">
            {line}
          </Text>
        ))}
      </View>
      <Heading>{about.mitTitle}</Heading>
      <Text variant="small">{MIT_LICENSE}</Text>
    </Screen>
  );
}
