import { useCallback, useEffect, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Empty, Loading } from '../../components/Empty';
import { Screen } from '../../components/Screen';
import { WithBank } from '../../components/WithBank';
import { useLoad } from '../../hooks/useLoad';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { goHome, type ScreenProps } from '../../navigation/routes';
import { measureStorage, readPastSessions } from '../../stores/history';
import { selectEnded } from '../../stores/sessions';
import * as text from '../../text';
import { Breakdown } from './Breakdown';

const MEASURE_AFTER_MS = 2000;

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactNode {
  const dispatch = useAppDispatch();
  // A typed address can lack the parameter.
  const key = String(route.params?.session);
  const justEnded = useAppSelector((state) => selectEnded(state, key));
  const stored = useLoad(useCallback(() => readPastSessions([key]), [key]));
  const session = justEnded ?? stored.value?.[0];

  useEffect(() => {
    const timer = setTimeout(() => dispatch(measureStorage()), MEASURE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [dispatch]);

  if (session)
    return <WithBank code={session.stateCode}>{(bank) => <Breakdown bank={bank} session={session} />}</WithBank>;
  return (
    <Screen>
      {stored.value || stored.failed ? (
        <Empty decor="magnifier" title={text.results.missingTitle} body={text.results.missingBody}>
          <Button label={text.common.home} onPress={() => goHome(navigation)} />
        </Empty>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
