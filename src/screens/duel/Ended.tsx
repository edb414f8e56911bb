import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { Screen } from '../../components/Screen';
import { goHome } from '../../navigation/routes';
import * as text from '../../text';

/** Where a browser's Forward leads once the match is gone. */
export function Ended(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <Empty decor="flag" title={text.duel.goneTitle}>
        <Button label={text.common.home} onPress={() => goHome(navigation)} />
      </Empty>
    </Screen>
  );
}
