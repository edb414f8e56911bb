import { test as base, expect } from '@playwright/test';
import { serve } from '../../tools/serve';
import { App } from './app';

/** Every test runs on the production build and the real server, and fails on a crash or a request to another host. */
export const test = base.extend<
  { app: App; anotherDevice: () => Promise<App> },
  { serverEnv: Record<string, string>; serverUrl: string }
>({
  serverEnv: [{}, { scope: 'worker', option: true }],
  serverUrl: [
    async ({ serverEnv }, provide) => {
      const server = await serve(serverEnv);
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),

  async app({ page }, provide) {
    const app = new App(page);
    await provide(app);
    expect(app.faults).toEqual([]);
  },

  async anotherDevice({ browser }, provide) {
    const apps: App[] = [];
    await provide(async () => {
      const app = new App(await (await browser.newContext()).newPage());
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map((app) => app.page.context().close()));
    expect(apps.flatMap((app) => app.faults)).toEqual([]);
  },
});

export { expect };
