import { useEffect, type ReactNode } from 'react';
import type { Load } from '../hooks/useLoad';
import * as text from '../text';
import { Button } from './Button';
import { Empty, Loading } from './Empty';
import { Screen } from './Screen';

const RETRY_MS = 2000;

/** Stands in for a screen whose code or questions are on their way. Only a browser with no network fails here. */
export function Waiting({ load: { failed, reload } }: { load: Load<unknown> }): ReactNode {
  useEffect(() => {
    if (!failed) return;
    const timer = setInterval(reload, RETRY_MS);
    return () => clearInterval(timer);
  }, [failed, reload]);

  return (
    <Screen title={failed ? text.common.appName : undefined}>
      {failed ? (
        <Empty decor="barrier" title={text.trouble.offlineTitle} body={text.trouble.offlineBody}>
          <Button kind="secondary" label={text.common.tryAgain} onPress={reload} />
        </Empty>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
