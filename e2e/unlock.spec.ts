import { BANKS } from '../content';
import type { App } from './support/app';
import { expect, test } from './support/test';
import { doubleTap } from './support/touch';

async function switchTo(app: App, code: string) {
  await app.press(/Change state/);
  await app.tap(`state-${code}`);
}

/** The store now says, for certain, that nothing is owned. */
const refund = (app: App) => app.page.evaluate(() => localStorage.removeItem('testPurchase'));

test('a purchase, even double-tapped, returns to the state that was tapped, and lasts', async ({ app }) => {
  await app.open();
  await switchTo(app, 'TX');
  await expect(app.text(/charges nothing/)).toBeVisible();
  await doubleTap(app.id('unlock-buy'));
  await expect(app.text('Texas')).toBeVisible();
  await app.open();
  await expect(app.text('Texas')).toBeVisible();
  await expect(app.page.getByLabel('Locked')).toHaveCount(0);
});

test('a cancelled or failed purchase, and Restore with none, each say so and stay locked', async ({ app }) => {
  await app.open('/unlock');
  for (const [outcome, message] of [
    ['Cancel', /cancelled/],
    ['Failure', /purchase failed/],
  ] as const) {
    await app.choose(outcome);
    await app.tap('unlock-buy');
    await expect(app.text(message)).toBeVisible();
  }
  await app.tap('unlock-restore');
  await expect(app.text(/No earlier purchase/)).toBeVisible();
  await app.open();
  await expect(app.page.getByLabel('Locked')).toHaveCount(2);
});

test('a pending purchase spins, can be left, and unlocks once approved', async ({ app }) => {
  await app.open();
  await switchTo(app, 'NY');
  await app.choose('Pending');
  await app.tap('unlock-buy');
  await expect(app.id('unlock-buy').locator('[role=progressbar]')).toBeVisible();
  await app.press('Back');
  await expect(app.id('state-NY').getByLabel('Locked')).toBeVisible();
  await app.tap('state-FL');
  await expect(app.text(/purchase is pending/)).toBeVisible();
  await app.press('Approve it');
  await expect(app.text('Florida')).toBeVisible();
});

test('Restore finds an earlier purchase', async ({ app, page }) => {
  await app.open('/unlock');
  await page.evaluate(() => localStorage.setItem('testPurchase', '[1,"earlier"]'));
  await app.tap('unlock-restore');
  await expect(app.id('home-duel')).toBeVisible();
  await expect(page.getByLabel('Locked')).toHaveCount(0);
});

test('once the unlock is gone, Resume, Retry missed and typed addresses obey the lock, and History stays', async ({
  app,
}) => {
  await app.unlock();
  await switchTo(app, 'NY');
  await app.tap('home-primary');
  await app.finish((position) => position > 1);
  await app.press('Retry missed');
  await refund(app);
  await app.open('/quiz?code=NY&slot=practice');
  await expect(app.text('California · Free')).toBeVisible();
  await expect(app.id('home-primary')).toContainText('Start practicing');
  for (const path of ['/duel', '/host']) {
    await app.open(path);
    await expect(app.id('unlock-buy')).toBeVisible();
  }

  await app.open('/history');
  await app.press(/^New York/);
  await app.press('Retry missed');
  await app.tap('unlock-buy');
  await app.press('Resume the unfinished one');
  await expect(app.id('progress')).toHaveText('1 of 1');
});

test('each state has its own count, pass mark, session and progress', async ({ app }) => {
  await app.unlock();
  await app.tap('home-primary');
  await app.answer(true);
  await app.press('Quit');
  await app.press('Save for later');
  for (const [code, mark, verdict] of [
    ['NY', 70, 'Pass'],
    ['TX', 70, 'Pass'],
    ['FL', 80, 'Fail'],
  ] as const) {
    await app.press(/Change state/);
    await expect(app.id(`state-${code}`)).toContainText(`${BANKS[code].filter((q) => !q.retired).length} questions`);
    await app.tap(`state-${code}`);
    await expect(app.text('Pass your permit test')).toBeVisible();
    await expect(app.id('home-review')).toHaveCount(0);
    await app.tap('home-primary');
    const asked = await app.finish((position) => position > 3);
    expect(asked.every((question) => BANKS[code].some((q) => q.text === question.text))).toBe(true);
    await expect(app.id('verdict')).toContainText(`70%${verdict}7 of 10 rightPass mark ${mark}%`);
    await app.press('Home');
    await expect(app.id('home-review')).toContainText('3 questions');
  }
  await switchTo(app, 'CA');
  await expect(app.id('home-primary')).toContainText('1 right so far');
});

test('New York’s mock fails on the sign rule, and says so', async ({ app }) => {
  await app.unlock();
  await switchTo(app, 'NY');
  await app.tap('home-mock');
  await app.tap('mock-start');
  await app.finish((_, question) => question.topic !== 'signs');
  await expect(app.id('verdict')).toContainText('80%Fail16 of 20 right');
  await expect(app.text(/fails on the sign rule/)).toBeVisible();
});
