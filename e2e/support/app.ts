import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { BANKS } from '../../content';

const QUESTIONS = Object.values(BANKS).flat();

/** Finds a question by what is on screen. Sign questions can share their text, so the choices count too. */
export function findQuestion(text: string, choices: string[]) {
  const found = QUESTIONS.filter((q) => q.text === text && q.choices.every((choice) => choices.includes(choice)));
  expect(new Set(found.map((q) => q.choices[q.correctIndex])).size, `one key for "${text}"`).toBe(1);
  return { ...found[0], shown: choices, keyAt: choices.indexOf(found[0].choices[found[0].correctIndex]) };
}

/** Icons are letters of a font, from the private use area. */
export const withoutIcons = (text: string) => text.replace(/[\ue000-\uf8ff]/g, '').trim();

/** One device, used as a person uses it. */
export class App {
  private lastTap = { x: 0, y: 0, at: 0 };

  constructor(
    public page: Page,
    public faults: string[] = [],
  ) {
    page.on('pageerror', (error) => this.faults.push(`Uncaught: ${error.message}`));
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost') this.faults.push(`Left for ${request.url()}`);
    });
  }

  /** Screens under the top one stay in the page, hidden. */
  id = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  text = (words: string | RegExp) => this.page.getByText(words, { exact: true }).filter({ visible: true });
  button = (name: string | RegExp) => this.page.getByRole('button', { name }).last();

  async open(path = '/') {
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Taps a test id or a locator. Two quick taps on one spot would be a double tap, so those are spaced out. */
  async tap(target: string | Locator) {
    const locator = typeof target === 'string' ? this.id(target) : target;
    await this.page.bringToFront();
    await locator.scrollIntoViewIfNeeded();
    const box = (await locator.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const sameSpot = Math.hypot(x - this.lastTap.x, y - this.lastTap.y) < 40;
    if (sameSpot) await this.page.waitForTimeout(Math.max(0, this.lastTap.at + 350 - Date.now()));
    await locator.tap();
    this.lastTap = { x, y, at: Date.now() };
  }

  press = (name: string | RegExp) => this.tap(this.button(name));
  choose = (name: string) => this.tap(this.page.getByRole('radio', { name, exact: true }));

  async question() {
    const text = await this.id('question').innerText();
    const choices = await this.page
      .getByTestId(/^choice-/)
      .filter({ visible: true })
      .allInnerTexts();
    return findQuestion(text, choices.map(withoutIcons));
  }

  async answer(right: boolean) {
    const question = await this.question();
    await this.tap(`choice-${right ? question.keyAt : (question.keyAt + 1) % question.shown.length}`);
    return question;
  }

  /** Answers from the present question to the end of a practice or a mock. */
  async finish(isRight: (position: number, question: ReturnType<typeof findQuestion>) => boolean = () => true) {
    const asked = [];
    const [from, length] = (await this.id('progress').innerText()).split(' of ').map(Number);
    for (let position = from; position <= length; position++) {
      await expect(this.id('progress')).toHaveText(`${position} of ${length}`);
      asked.push(await this.answer(isRight(position, await this.question())));
      await this.tap(this.id('next').or(this.id('mock-finish')));
    }
    await expect(this.id('verdict')).toBeVisible();
    return asked;
  }

  /** Buys the unlock, and ends on Home. */
  async unlock() {
    await this.open('/unlock');
    await this.tap('unlock-buy');
    await expect(this.id('home-primary')).toBeVisible();
  }

  /** Puts records on the device before the app has run. */
  async store(records: Record<string, string>) {
    await this.page.goto('/manifest.json');
    await this.page.evaluate(
      (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
      Object.entries(records),
    );
  }

  /** Closes the page with no warning to the app, and opens a new one on the same device. */
  async killAndRelaunch() {
    const context = this.page.context();
    await this.page.close();
    const relaunched = new App(await context.newPage(), this.faults);
    await relaunched.open();
    return relaunched;
  }

  /** Uses up the browser's real quota, to the last character. */
  fillStorage = () =>
    this.page.evaluate(() => {
      let filler = localStorage.getItem('filler') ?? '';
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage.setItem('filler', filler + 'x'.repeat(size));
          filler += 'x'.repeat(size);
        } catch (error) {
          if (error.name !== 'QuotaExceededError') throw error;
        }
      }
    });
  freeStorage = () => this.page.evaluate(() => localStorage.removeItem('filler'));

  storage = () => this.page.evaluate(() => ({ ...localStorage }) as Record<string, string>);

  async expectAccessible() {
    await this.page.evaluate(() =>
      Promise.allSettled(
        document
          .getAnimations()
          .filter((a) => a.effect?.getTiming().iterations !== Infinity)
          .map((a) => a.finished),
      ),
    );
    // The app has no frames. In legacy mode axe opens no second page, whose closing would race a stopped clock.
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
  }
}
