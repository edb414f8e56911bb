import type { ComponentType, ReactNode } from 'react';
import { Waiting } from '../components/Waiting';
import { useLoad } from '../hooks/useLoad';

export interface Deferred<Module> {
  preload: () => Promise<Module>;
  screen: <Props extends object>(pick: (module: Module) => ComponentType<Props>) => ComponentType<Props>;
}

/** Screens whose code loads on demand. Unlike `React.lazy`, a load that failed offline is tried again. */
export function deferred<Module>(importModule: () => Promise<Module>): Deferred<Module> {
  let loaded: Module | undefined;
  const preload = async (): Promise<Module> => (loaded ??= await importModule());

  function screen<Props extends object>(pick: (module: Module) => ComponentType<Props>): ComponentType<Props> {
    return function DeferredScreen(props: Props): ReactNode {
      const load = useLoad(preload);
      if (!loaded) return <Waiting load={load} />;
      const Content = pick(loaded);

      return <Content {...props} />;
    };
  }
  return { preload, screen };
}
