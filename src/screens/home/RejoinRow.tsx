import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import * as text from '../../text';

export function RejoinRow(): ReactNode {
  const navigation = useNavigation();
  const code = useFocusedSelector(({ liveSeat }) => liveSeat);
  return (
    code !== null && (
      <Row
        testID="home-rejoin"
        decor="flag"
        title={text.home.rejoin}
        detail={text.home.rejoinDetail(code)}
        onPress={() => navigation.navigate('Room')}
      />
    )
  );
}
