import { setTimeout as delay } from 'node:timers/promises';
import type { App } from './support/app';
import {
  answerBoth,
  openDuelSetup,
  playRounds,
  readHalf,
  SIDES,
  skip,
  skipCountIn,
  skipReveal,
  startDuel,
  startStoppedDuel,
} from './support/duel';
import { expect, test } from './support/test';
import { centreOf } from './support/touch';

const toggle = (app: App, name: RegExp) => app.tap(app.page.getByRole('switch', { name }));

async function expectOnBoth(app: App, part: string, words: string | RegExp) {
  for (const side of SIDES) await expect(app.id(`duel-${side}-${part}`)).toHaveText(words);
}

/** Axe waits on timers, so the stopped clock has to creep forward under it. */
async function expectAccessible(app: App) {
  let done = false;
  const checked = app.expectAccessible().finally(() => (done = true));
  const creep = async () => {
    while (!done) await Promise.all([app.page.clock.runFor(1), delay(20)]);
  };
  await Promise.all([checked, creep()]);
}

test('a match runs through its moments to results, a swapped rematch and solo practice', async ({ app }) => {
  let before = {};
  const fingers = await startStoppedDuel(app, async () => {
    await app.id('duel-name-0').fill(' Maya ');
    await app.id('duel-name-1').fill('');
    before = await app.storage();
  });
  const first = await playRounds(app, fingers, { top: '10', bottom: '01' });
  first.push(await answerBoth(app, fingers, { top: false, bottom: true }));
  await expect(app.id('duel-bottom-moment')).toContainText('You take the lead!');
  await expect(app.id('duel-top-moment')).toContainText('Maya takes the lead!');
  await expectAccessible(app);
  await skipReveal(app);
  first.push(await answerBoth(app, fingers, { top: true, bottom: true }));
  await expect(app.id('duel-bottom-moment')).toContainText('3 in a row!');
  await skipReveal(app);
  first.push(...(await playRounds(app, fingers, { top: '01010', bottom: '01101' })));
  await expectOnBoth(app, 'round', 'Final');
  first.push(...(await playRounds(app, fingers, { top: '1', bottom: '1' })));

  await expect(app.id('duel-winner')).toHaveText('Maya wins!');
  await expect(app.page.getByTestId(/^duel-score-/)).toHaveText(['7', '5']);
  await expect(app.page.getByRole('img', { name: /^Round \d+: Parent missed/ })).toHaveCount(5);
  await expect(app.id('duel-talk')).toContainText(first[4].explanation);
  await expect(app.id('duel-misses-0').getByTestId('missed')).toHaveCount(3);
  await expect(app.id('duel-misses-1')).toContainText(first[1].explanation);
  await expectAccessible(app);
  const learned = (storage: Record<string, string>) =>
    Object.entries(storage).filter(([key]) => !key.includes('settings'));
  expect(learned(await app.storage())).toEqual(learned(before));

  await app.tap('duel-swap');
  await skipCountIn(app);
  await expect(app.id('duel-top-name')).toHaveText('Maya');
  const second = await playRounds(app, fingers, { top: '1111111100', bottom: '0011111111' });
  expect(new Set([...first, ...second].map(({ rule }) => rule)).size).toBe(20);
  await expect(app.id('duel-winner')).toHaveText('It’s a tie!');
  await expect(app.text('1 match won')).toBeVisible();

  await app.page.clock.resume();
  await app.tap('duel-practice');
  await expect(app.id('progress')).toHaveText('1 of 2');
  expect(second.slice(8).map(({ id }) => id)).toContain((await app.question()).id);
});

test('in real time the bar drains, and the next question follows the reveal', async ({ app }) => {
  const fingers = await startDuel(app);
  const width = async () => (await app.id('duel-drain').first().boundingBox())!.width;
  const full = await width();
  await expect.poll(width).toBeLessThan(full - 10);
  const [top, bottom] = await Promise.all(SIDES.map((side) => readHalf(app, side)));
  await fingers.tap(top.right, bottom.right);
  await expectOnBoth(app, 'round', '2 of 10');
  await expectOnBoth(app, 'score', '1');
});

test('a locked answer gives nothing away, and no answer in 20 seconds is a miss', async ({ app }) => {
  const fingers = await startStoppedDuel(app);
  await fingers.tap((await readHalf(app, 'top')).right);
  await expect(app.id('duel-top-locked')).toHaveText('Locked in');
  await expect(app.id('duel-bottom')).toContainText('Parent has answered');
  await expectOnBoth(app, 'score', '0');
  const looks = await app.page
    .getByTestId(/^duel-top-choice/)
    .evaluateAll((choices) => choices.map((choice) => `${getComputedStyle(choice).background} ${choice.ariaSelected}`));
  expect(new Set(looks).size).toBe(1);

  await skip(app, 19_500);
  await expectOnBoth(app, 'seconds', '1');
  await skip(app, 500);
  await expect(app.id('duel-top-result')).toHaveText('Right! +1');
  await expect(app.id('duel-bottom-result')).toHaveText('Time’s up');
});

test('Pause and leaving the app hide the question, show the last one and lose no time', async ({ app }) => {
  const fingers = await startStoppedDuel(app);
  const [last] = await playRounds(app, fingers, { top: '1', bottom: '0' });
  const leaveApp = () =>
    app.page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    });

  for (const [pause, left] of [
    [() => app.tap('duel-pause'), '15'],
    [leaveApp, '10'],
  ] as const) {
    await skip(app, 5000);
    await pause();
    for (const side of SIDES) await expect(app.id(`duel-${side}-paused`)).toContainText(last.explanation);
    await expect(app.page.getByTestId(/^duel-\w+-(question|choice)/)).toHaveCount(0);
    await skip(app, 600_000);
    await app.tap('duel-top-resume');
    await skipCountIn(app);
    await expectOnBoth(app, 'seconds', left);
  }
});

test('Back asks both players before it quits, and a double tap on Quit only asks', async ({ app }) => {
  const fingers = await startDuel(app, () => toggle(app, /Relaxed pace/));
  await app.page.goBack();
  await expectOnBoth(app, 'quitting', /Quit this duel\?/);
  await app.expectAccessible();
  await app.tap('duel-top-stay');
  await fingers.tap((await readHalf(app, 'top')).right);
  await expect(app.id('duel-top-locked')).toBeVisible();
  await app.expectAccessible();
  await app.tap('duel-pause');
  await app.expectAccessible();

  const quit = await centreOf(app.id('duel-bottom-quit'));
  await fingers.tap(quit);
  await fingers.tap(quit);
  await app.tap('duel-bottom-confirm-quit');
  await expect(app.id('home-primary')).toBeVisible();
  await expect(app.page).toHaveURL(/\/$/);
});

test('the relaxed pace has no timer, and explains until both are ready', async ({ app }) => {
  const fingers = await startStoppedDuel(app, () => toggle(app, /Relaxed pace/));
  await skip(app, 600_000);
  await expect(app.id('duel-top-seconds')).toBeHidden();
  const { explanation } = await answerBoth(app, fingers, { top: true, bottom: false });
  await skip(app, 1500);
  await app.tap('duel-top-ready');
  await skip(app, 600_000);
  await expectOnBoth(app, 'explanation', explanation);
  await expectAccessible(app);

  const ready = await centreOf(app.id('duel-bottom-ready'));
  await fingers.tap(ready);
  await fingers.tap(ready);
  await skipReveal(app);
  await expectOnBoth(app, 'round', '2 of 10');
  await expect(app.id('duel-bottom-locked')).toBeHidden();
});

test('a keyboard, a mouse and a screen reader’s click all answer', async ({ app }) => {
  await startStoppedDuel(app);
  const selected = app.page.getByRole('option', { selected: true });
  await app.page.keyboard.press('2');
  await app.id('duel-top-choice-0').press('Enter');
  await expect(selected.first()).toHaveAttribute('data-testid', 'duel-top-choice-0');
  await expect(selected.last()).toHaveAttribute('data-testid', 'duel-bottom-choice-1');
  await skipReveal(app);
  await app.id('duel-top-choice-1').click();
  await app.id('duel-bottom-choice-2').evaluate((choice: HTMLElement) => choice.click());
  await expect(selected).toHaveCount(2);
});

test('Setup checks and keeps the names, and says when a topic or the screen falls short', async ({ app }) => {
  await openDuelSetup(app);
  await expect(app.id('duel-name-0')).toHaveValue('Teen');
  for (const [name, error] of [
    ['A name of far too many letters', /16 characters/],
    ['teen', /two different names/],
  ] as const) {
    await app.id('duel-name-1').fill(name);
    await expect(app.page.getByRole('alert')).toHaveText(error);
    await expect(app.id('duel-start')).toBeDisabled();
  }
  await app.id('duel-name-1').fill('Dad');
  await app.page.getByRole('radio', { name: '20' }).press('Enter');
  await app.choose('Belts and child seats');
  await expect(app.text(/Other topics fill the rest/)).toBeVisible();
  await app.expectAccessible();

  await app.open('/duel');
  await expect(app.id('duel-name-1')).toHaveValue('Dad');
  await app.page.setViewportSize({ width: 844, height: 390 });
  await expect(app.text(/There isn’t room for two/)).toBeVisible();
  await expect(app.id('duel-start')).toBeDisabled();
});

test('turning the phone on its side pauses the match until it is upright again', async ({ app }) => {
  await startStoppedDuel(app);
  await app.page.setViewportSize({ width: 844, height: 390 });
  await expectOnBoth(app, 'paused', /There isn’t room for two/);
  await app.page.setViewportSize({ width: 390, height: 844 });
  await expectOnBoth(app, 'paused', /Pit stop/);
  await app.tap('duel-bottom-resume');
  await skipCountIn(app);
  await expectOnBoth(app, 'seconds', '20');
});
