import { seededStorage } from '../src/services/storage/testing/seededStorage';
import { expect, test } from './support/test';
import { doubleTap } from './support/touch';

test('a mock gives no hints, survives a relaunch, allows changes, and scores a blank as wrong', async ({ app }) => {
  await app.open();
  await app.tap('home-mock');
  await app.tap('mock-start');
  await doubleTap(app.id('next'));
  await expect(app.id('progress')).toHaveText('2 of 46');
  const second = await app.answer(false);
  await expect(app.id('explanation').or(app.id('score'))).toHaveCount(0);
  await app.tap('next');

  app = await app.killAndRelaunch();
  await app.tap('home-mock');
  await app.tap('mock-resume');
  await app.press('Previous question');
  expect(await app.question()).toEqual(second);
  await expect(app.id(`choice-${(second.keyAt + 1) % 3}`)).toHaveAttribute('aria-pressed', 'true');
  for (let position = 2; position <= 46; position++) {
    await app.answer(position < 40);
    await app.tap(position < 46 ? 'next' : 'mock-finish');
  }
  await expect(app.text('Finish with 1 blank?')).toBeVisible();
  await app.press('Finish anyway');
  await expect(app.id('verdict')).toContainText(/83%\s*Pass\s*38 of 46 right/);
  await expect(app.id('missed').first()).toContainText('No answer');
  await app.press('Home');
  await expect(app.id('home-mock')).toContainText('Last try: 83%');
  await app.press('History');
  await expect(app.id('history-row')).toContainText(['Mock test']);
});

test('the mock sheet remembers an adult, who gets 36 questions', async ({ app }) => {
  await app.open();
  await app.tap('home-mock');
  await app.choose('Adult');
  await app.open();
  await app.tap('home-mock');
  await app.tap('mock-start');
  await app.press('All questions');
  await app.press('Question 36, blank');
  await expect(app.id('progress')).toHaveText('36 of 36');
  await app.press('All questions');
  await app.press('Finish test');
  await app.press('Go to the first blank');
  await expect(app.id('progress')).toHaveText('1 of 36');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test('mistakes fall due, come back in practice and review, and leave once answered right later', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open();
  await app.tap('home-primary');
  await app.finish((position) => position > 5);
  await app.press('Home');
  await expect(app.id('readiness')).toHaveCount(0);
  await expect(app.id('home-review')).toContainText('5 questions due in 10 min');
  await page.clock.fastForward('11:00');
  await expect(app.id('home-review')).toContainText('5 questions are due');

  await app.tap('home-primary');
  await app.finish();
  await expect(app.text(/leaned on your weak spots/)).toBeVisible();
  await app.press('Home');
  await expect(app.id('home-review')).toContainText(/[1-3] questions? (is|are) due/);
  await app.tap('home-review');
  await app.finish();
  await expect(app.id('verdict')).toContainText('Mistake review');
  await app.press('Home');
  await expect(app.id('home-primary')).toBeVisible();
  await expect(app.id('home-review')).toHaveCount(0);
});

test('readiness shows an expected score, a chart, and the topic to practice', async ({ app }) => {
  await app.store(seededStorage(8, Date.now(), 0.6));
  await app.open();
  await expect(app.id('readiness')).toContainText(/Not ready yet.*Expect \d\d%; our pass mark is 83%/);
  await app.tap('readiness');
  await expect(app.page.getByRole('img', { name: /^Scores, oldest first: (\d+%(, )?){8}$/ })).toBeVisible();
  await app.press(/^Practice: /);
  await expect(app.id('progress')).toHaveText('1 of 10');
});

test('the countdown and goal hold across midnight, a change of time zone and a clock set back', async ({
  app,
  page,
}) => {
  const cdp = await page.context().newCDPSession(page);
  const travel = (timezoneId: string) => cdp.send('Emulation.setTimezoneOverride', { timezoneId });
  await travel('America/Los_Angeles');
  await page.clock.install({ time: new Date('2027-03-12T23:40:00-08:00') });
  await app.open('/readiness');
  await page.getByLabel('Test date').fill('2027-03-01');
  await expect(app.text(/Pick a day from today/)).toBeVisible();
  // The clocks go forward on March 14.
  await page.getByLabel('Test date').fill('2027-03-19');
  await app.press('Start practicing');
  await app.finish((position) => position > 1);
  await app.press('Home');
  await expect(app.id('readiness')).toContainText(/Test in 7 days.*goal: 10 of \d+/);

  await page.clock.fastForward('25:00');
  await expect(app.id('readiness')).toContainText(/Test in 6 days.*goal: 0 of \d+/);
  await travel('Pacific/Honolulu');
  await page.clock.fastForward('01:00');
  await expect(app.id('readiness')).toContainText(/Test in 7 days.*goal: 10 of \d+/);
  await page.clock.setSystemTime(new Date('2027-03-02T12:00:00-10:00'));
  await page.clock.fastForward('01:00');
  await expect(app.id('readiness')).toContainText(/Test in 17 days.*goal: 0 of \d+/);
  await expect(app.id('home-review')).toContainText('1 question is due');
});

test('a topic is one tap from practice, and counts what was seen', async ({ app }) => {
  await app.open('/topics');
  await app.press(/^Parking/);
  expect(new Set((await app.finish()).map((q) => q.subject))).toEqual(new Set(['parking']));
  await app.open('/topics');
  await expect(app.button(/^Parking/)).toContainText(/10 of \d+ rules seen · 10 mastered/);
});

test('road signs can be browsed by kind, searched and quizzed', async ({ app, page }) => {
  await app.open('/signs');
  await page.getByLabel('Search signs').fill(' DEER ');
  await expect(app.id('sign')).toHaveCount(1);
  await app.tap('sign');
  await expect(page.getByRole('dialog')).toContainText(/deer/i);
  await app.press('Close');
  await page.getByLabel('Search signs').fill('');
  await app.choose('Railroad');
  await expect(app.id('sign')).toHaveCount(4);
  await app.press(/^Quiz me/);
  expect(['R15-1', 'W10-1', 'W10-2', 'I-13']).toContain((await app.question()).imageKey);
});

test('a question can be found, saved, flagged and practiced', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/search');
  await page.getByLabel('Search questions').fill('<b>zzz');
  await expect(app.text('Nothing found')).toBeVisible();
  await page.getByLabel('Search questions').fill('  FIRE  hýdrants');
  await expect(app.id('reviewed').first()).toContainText(/hydrant/);
  await app.tap(app.id('reviewed').first().getByRole('button'));
  await app.press('Save question');
  await app.press('Flag this question');
  await app.press('Share id and text');
  await expect(app.text(/^Copied/)).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());

  await app.open('/saved');
  await app.press('Practice 1 saved');
  const { id, text } = await app.question();
  expect(shared).toContain(id);
  expect(shared).toContain(text);
});

test('the question, choices and explanation are read aloud, and Next stops the voice', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.spoken = [];
    speechSynthesis.speak = (utterance) => window.spoken.push(utterance.text);
    speechSynthesis.cancel = () => window.spoken.push('stop');
  });
  await app.open();
  await app.tap('home-primary');
  await app.press('Read aloud');
  const question = await app.answer(true);
  await app.press('Read aloud');
  await app.tap('next');
  const spoken = await page.evaluate(() => window.spoken);
  const [asked, explained] = spoken.filter((words) => words !== 'stop');
  for (const part of [question.text, ...question.choices]) expect(asked).toContain(part);
  expect(explained).toContain(question.explanation);
  expect(spoken[spoken.indexOf(explained) - 1]).toBe('stop');
  expect(spoken.at(-1)).toBe('stop');
});
