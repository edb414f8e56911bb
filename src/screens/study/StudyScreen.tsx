import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { savedIds } from '../../rules/study/progress';
import { selectProgress } from '../../stores/progress';
import { selectStateCode } from '../../stores/settings';
import * as text from '../../text';

export function StudyScreen({ navigation }: ScreenProps<'Study'>): ReactNode {
  const saved = useAppSelector((state) => savedIds(selectProgress(state, selectStateCode(state))).length);
  const { study } = text;
  return (
    <Screen title={study.title}>
      <Row
        decor="books"
        title={study.topics}
        detail={study.topicsDetail}
        onPress={() => navigation.navigate('Topics')}
      />
      <Row decor="stop" title={study.signs} detail={study.signsDetail} onPress={() => navigation.navigate('Signs')} />
      <Row
        decor="bookmark"
        title={study.saved}
        detail={study.savedDetail(saved)}
        onPress={() => navigation.navigate('Saved')}
      />
      <Row
        decor="magnifier"
        title={study.search}
        detail={study.searchDetail}
        onPress={() => navigation.navigate('Search')}
      />
      <Row
        decor="calendar"
        title={text.readiness.title}
        detail={study.readinessDetail}
        onPress={() => navigation.navigate('Readiness')}
      />
    </Screen>
  );
}
