import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Empty, Loading } from '../../components/Empty';
import { Screen, TitleBar } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useAppDispatch } from '../../hooks/useStore';
import { goHome, type ScreenProps } from '../../navigation/routes';
import type { SoloSession } from '../../rules/solo/session';
import { report } from '../../services/diagnostics';
import { clearHistory, deleteSession } from '../../stores/history';
import { sessionKey } from '../../stores/sessions';
import * as text from '../../text';
import { SessionRow } from './SessionRow';
import { SwipeList } from './SwipeList';
import { useHistory } from './useHistory';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const dispatch = useAppDispatch();
  const { sessions, failed, showMore, reload } = useHistory();
  const [doomed, setDoomed] = useState<SoloSession | 'all' | null>(null);

  const remove = (what: SoloSession | 'all'): void =>
    void dispatch(what === 'all' ? clearHistory() : deleteSession(what)).then(reload, (error: unknown) => {
      report('history', error);
      showToast(text.history.failedTitle);
    });

  const listed = !failed && !!sessions?.length;
  const clear = listed && <Button kind="quiet" label={text.history.clear} onPress={() => setDoomed('all')} />;
  const all = doomed === 'all';
  return (
    <Screen header={<TitleBar title={text.history.title} action={clear} />} scroll={!listed}>
      {failed ? (
        <Empty decor="barrier" title={text.history.failedTitle}>
          <Button label={text.common.tryAgain} onPress={reload} />
        </Empty>
      ) : !sessions ? (
        <Loading />
      ) : !listed ? (
        <Empty decor="flag" title={text.history.emptyTitle} body={text.history.emptyBody}>
          <Button label={text.common.home} onPress={() => goHome(navigation)} />
        </Empty>
      ) : (
        <SwipeList
          items={sessions}
          onDelete={remove}
          onEndReached={showMore}
          renderRow={(session, unlessSwiping) => (
            <SessionRow
              session={session}
              onOpen={unlessSwiping(() => navigation.navigate('Results', { session: sessionKey(session) }))}
              onDelete={unlessSwiping(() => setDoomed(session))}
            />
          )}
        />
      )}
      {doomed && (
        <Dialog
          title={all ? text.history.clearTitle : text.history.deleteTitle}
          body={all ? text.history.clearBody : text.history.deleteBody}
          actions={[
            { label: all ? text.history.clear : text.history.delete, kind: 'danger', onPress: () => remove(doomed) },
          ]}
          onClose={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}
