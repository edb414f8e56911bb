import { seededStorage } from '../src/services/storage/testing/seededStorage';
import formatOne from './fixtures/format-1.json';
import { App } from './support/app';
import { expect, test } from './support/test';

const sessionKeys = (records: Record<string, string>) =>
  Object.keys(records).filter((key) => key.startsWith('session:'));

test('the install id is made once', async ({ app }) => {
  await app.open();
  const { installId } = await app.storage();
  expect(installId).toMatch(/[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}/);
  await app.open();
  expect(await app.storage()).toMatchObject({ installId });
});

test('a damaged record costs only itself, and a newer one survives Reset', async ({ app }) => {
  const records = seededStorage(4);
  const [damaged, newer] = sessionKeys(records);
  await app.store({ ...records, [damaged]: '[1,["CA","pra', [newer]: '[2,"new"]', settings: 'null' });
  await app.open('/history');
  await expect(app.id('history-row')).toHaveCount(2);
  await expect(app.text(/saved by a newer version/)).toBeVisible();
  await app.open('/settings');
  await app.press('Reset progress');
  await app.press(/^Reset$/);
  await expect(app.text('Progress was reset.')).toBeVisible();
  const after = await app.storage();
  expect(sessionKeys(after).map((key) => after[key])).toEqual(['[2,"new"]']);
  expect(Object.values(after)).toContain('[1,["CA","pra');
});

test('a failed write is shown, and retried until no answer is lost', async ({ app, page }) => {
  await app.open();
  await app.tap('home-primary');
  await app.fillStorage();
  await app.answer(true);
  await expect(app.text(/aren’t saved yet/)).toBeVisible();
  await app.tap('next');
  await app.answer(true);
  await app.freeStorage();
  await expect(app.text(/aren’t saved yet/)).toHaveCount(0);
  await page.reload();
  await expect(app.id('home-primary')).toContainText('Question 2 of 10 · 2 right so far');
});

test('two tabs share a session, and never erase each other’s history', async ({ app, context }) => {
  const other = new App(await context.newPage(), app.faults);
  await app.open();
  await other.open();
  await app.tap('home-primary');
  await app.answer(true);
  await app.tap('next');
  await expect(other.id('home-primary')).toContainText('Question 2 of 10');
  await other.tap('home-primary');
  await other.finish();
  await expect(app.text('This session has ended')).toBeVisible();
  await app.press('Home');
  await app.tap('home-primary');
  await app.finish(() => false);
  await other.press('Home');
  await other.press('History');
  await expect(other.id('history-row')).toContainText(['0%', '100%']);
});

test('deleting History keeps what was learned, and Reset keeps the unlock and the settings', async ({ app, page }) => {
  await app.store(seededStorage(6));
  await app.unlock();
  const readiness = await app.id('readiness').innerText();
  await app.press('History');
  await app.press(/^Delete the session/);
  await app.press(/^Delete$/);
  await expect(app.id('history-row')).toHaveCount(5);
  await app.press('Clear all');
  await app.press('Clear all');
  await expect(app.text('No sessions yet')).toBeVisible();
  await app.open();
  expect(await app.id('readiness').innerText()).toBe(readiness);

  await app.press('Settings');
  await app.tap(page.getByRole('switch', { name: 'Sound' }));
  await app.press('Reset progress');
  await app.press(/^Reset$/);
  await app.press('Back');
  await expect(app.text('Pass your permit test')).toBeVisible();
  await app.open('/settings');
  await expect(app.text('Everything is unlocked')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
});

test('2,000 sessions fit well within Android’s limits, and History pages through them', async ({ app, page }) => {
  const records = seededStorage(2000);
  expect(JSON.stringify(records).length).toBeLessThan(3e6);
  expect(Math.max(...Object.values(records).map((value) => value.length))).toBeLessThan(1e5);
  await app.store(records);
  await app.open('/history');
  await app.tap(app.id('history-row').first().getByRole('button').first());
  await expect(app.id('verdict')).toBeVisible();
  await app.press('Back');
  const seen = new Set<string>();
  await expect(async () => {
    for (const row of await app.id('history-row').allInnerTexts()) seen.add(row);
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 1500);
    expect(seen.size).toBeGreaterThan(100);
  }).toPass({ intervals: [200], timeout: 60_000 });
  expect(sessionKeys(await app.storage())).toHaveLength(2000);
});

test('a warning comes before storage fills', async ({ app }) => {
  await app.store({ ...seededStorage(1), filler: 'x'.repeat(4_300_000) });
  await app.open();
  await app.tap('home-primary');
  await app.finish();
  await expect(app.text(/nearly full/)).toBeVisible();
});

test('what format 1 stored opens whole', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-01-06T12:00:00Z') });
  await app.store(formatOne);
  await app.open();
  await expect(app.text('New York')).toBeVisible();
  await expect(app.id('home-primary')).toContainText('Question 2 of 10 · 1 right so far');
  await app.press(/Change state/);
  await app.tap('state-CA');
  await expect(app.id('home-mock')).toContainText('1 of 36 answered');
  await expect(app.id('home-review')).toContainText('8 questions are due');
  await app.press('History');
  await expect(app.id('history-row')).toContainText([/Retry.*Quit after 1/, /20%Fail/]);
  await app.press(/Practice/);
  await expect(app.text('8 to review')).toBeVisible();
  await app.open('/saved');
  await expect(app.id('reviewed')).toHaveCount(1);
  await app.open('/readiness');
  await expect(page.getByLabel('Test date')).toHaveValue('2027-02-01');
  await app.open('/settings');
  await expect(page.getByLabel('Default display name')).toHaveValue('Zoë');
  await expect(page.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  expect(Object.keys(await app.storage()).sort()).toEqual(Object.keys(formatOne));
});
