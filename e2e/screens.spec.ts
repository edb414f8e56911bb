import { chromium } from '@playwright/test';
import { seededStorage } from '../src/services/storage/testing/seededStorage';
import { launchOptions } from '../tools/browser';
import { App } from './support/app';
import { expect, test } from './support/test';

const ADDRESSES = [
  'states',
  'history',
  'settings',
  'about',
  'unlock',
  'study',
  'topics',
  'signs',
  'saved',
  'search',
  'readiness',
  'results',
];

/** Visits every screen, sheet and dialog of solo use. */
async function tour(app: App, check: () => Promise<void>) {
  await app.open();
  await check();
  await app.store(seededStorage(8));
  for (const path of [...ADDRESSES, '']) {
    await app.open(`/${path}`);
    await check();
  }
  const steps = [
    () => app.tap('home-mock'),
    () => app.tap('mock-start'),
    () => app.press('All questions'),
    () => app.press('Close').then(() => app.press('Quit')),
    () => app.press('Save for later').then(() => app.tap('home-solo')),
    () => app.choose('Signs and signals').then(() => app.tap('solo-start')),
    () => app.answer(false),
    () => app.tap('next').then(() => app.finish((position) => position > 3)),
    () => app.tap(app.id('missed').first().getByRole('button')),
  ];
  for (const step of steps) {
    await step();
    await check();
  }
}

test('axe finds no serious fault on any screen', async ({ app }) => {
  test.slow();
  await tour(app, () => app.expectAccessible());
});

test('at 200% text on a 320×568 phone, nothing is clipped and every target is 44 points', async ({ baseURL }) => {
  const { args, executablePath } = launchOptions();
  const browser = await chromium.launch({ executablePath, args: [...args, '--blink-settings=defaultFontSize=32'] });
  const app = new App(await browser.newPage({ baseURL, viewport: { width: 320, height: 568 } }));
  await tour(app, async () => {
    const faults = await app.page.evaluate(() =>
      [...document.querySelectorAll<HTMLElement>('[dir=auto], button, [role=radio], [role=switch], input')].flatMap(
        (element) => {
          if (!element.checkVisibility({ opacityProperty: true }) || element.closest('[aria-hidden=true]')) return [];
          const { left, right } = element.getBoundingClientRect();
          const isText = element.matches('div[dir=auto], h1, h2');
          const clipped =
            left < -1 || right > innerWidth + 1 || (isText && element.scrollWidth > element.clientWidth + 1);
          const small = !isText && Math.min(element.offsetWidth, element.offsetHeight) < 44;
          return clipped || small
            ? [`${location.pathname} ${clipped ? 'clipped' : 'small'}: ${element.textContent}`]
            : [];
        },
      ),
    );
    expect(faults).toEqual([]);
  });
  await expect(app.text('Fail')).toHaveCSS('font-size', '48px');
  expect(app.faults).toEqual([]);
  await browser.close();
});

test('a screen that crashes offers a way back, with the session safe', async ({ app, page }) => {
  await app.open();
  await app.tap('home-primary');
  await app.answer(true);
  await page.evaluate(() => {
    const { scroll } = Element.prototype;
    // Fails the scroll to the top that a new question makes.
    Element.prototype.scroll = function (options) {
      if (options.top !== 0) return scroll.call(this, options);
      Element.prototype.scroll = scroll;
      throw new Error('A fault for the test');
    };
  });
  await app.tap('next');
  await app.press('Back to Home');
  await expect(app.id('home-primary')).toContainText('Question 2 of 10 · 1 right so far');
});

test('a wrong or mangled address opens something that leads on', async ({ app }) => {
  for (const path of [
    '/nowhere/at/all',
    '/results?session=settings',
    '/results?session=session:%00',
    '/quiz?code=ZZ',
    '/%71uiz',
  ]) {
    await app.open(path);
    await expect(app.id('home-primary').or(app.button('Home'))).toBeVisible();
  }
});
