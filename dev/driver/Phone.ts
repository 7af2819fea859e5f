import { buffer } from 'node:stream/consumers';
import { localClock, localDay } from '@lahira/domain';
import type { Locator, Page } from '@playwright/test';
import type { Words } from '@i18n/locale';

type Name = string | RegExp;

/** Drives the app in Chromium, and counts the taps. */
export class Phone {
  taps = 0;
  readonly page: Page;
  readonly words: Words;
  /** The sheet on top, since those beneath it are hidden from assistive technology. */
  readonly sheet: Locator;

  constructor(page: Page, words: Words) {
    this.page = page;
    this.words = words;
    this.sheet = page.getByRole('dialog');
  }

  text = (text: Name) => this.page.getByText(text).filter({ visible: true });
  part = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  button = (name: Name) => this.page.getByRole('button', { name, exact: true });
  box = (name: string, within: Locator | Page = this.page) =>
    within.getByRole('textbox', { name, exact: true });

  async tap(...targets: (Name | Locator)[]): Promise<void> {
    for (const target of targets) {
      this.taps += 1;
      const isName = typeof target === 'string' || target instanceof RegExp;
      const locator = isName ? this.button(target) : target;
      await locator.click();
    }
  }

  /** Presses a key, or makes a choice, in the group of that name. */
  choose(group: string, name: string, within: Locator | Page = this.page): Promise<void> {
    return this.tap(
      within
        .getByRole('radiogroup', { name: group, exact: true })
        .getByRole('radio', { name, exact: true }),
    );
  }

  tick = (name: string) => this.tap(this.page.getByRole('checkbox', { name, exact: true }));
  select = (name: string, label: string) =>
    this.page.getByRole('combobox', { name }).selectOption({ label });

  async type(values: Record<string, string>, within?: Locator): Promise<void> {
    for (const [name, value] of Object.entries(values)) {
      await this.tap(this.box(name, within));
      await this.box(name, within).fill(value);
    }
  }

  /** Answers the date-time picker that is showing. */
  async pick(time: number): Promise<void> {
    await this.button(this.words.common.done).waitFor();
    for (const input of await this.sheet.locator('input').all()) {
      const describe = (await input.getAttribute('type')) === 'date' ? localDay : localClock;
      await input.fill(describe(time, 'Asia/Jakarta'));
    }
    await this.tap(this.words.common.done);
  }

  openTab = (name: string) => this.tap(this.page.getByRole('tab', { name }));
  openCase = (place = 0) => this.tap(this.part('case-card').nth(place).getByRole('button').first());
  openFromMenu = (name: string) => this.tap(this.words.partograph.menu, name);
  goBack = () => this.tap(this.words.common.back);
  startRound = () => this.tap(this.part('case-card').first().getByRole('button').last());
  startEntry = (kind: keyof Words['shortTypes']) =>
    this.tap(this.words.quickAdd.add, this.words.entry.add(this.words.shortTypes[kind]));
  saveButton = () =>
    this.sheet.getByRole('button', { name: new RegExp(`^${this.words.common.save}`) });

  /** Presses each key, given as its group and its label. In a round, that stores a normal value. */
  async press(...keys: [group: string, label: string][]): Promise<void> {
    for (const [group, label] of keys) {
      await this.choose(group, label);
    }
  }

  /** Presses the keys, and then Save. */
  async enter(...keys: [group: string, label: string][]): Promise<void> {
    await this.press(...keys);
    await this.tap(this.saveButton());
  }

  /** One value from the quick-add bar. */
  async record(kind: keyof Words['types'], key: string): Promise<void> {
    await this.startEntry(kind);
    await this.enter([this.words.types[kind], key]);
  }

  /** Taps a button that shares something, and gives what was shared. */
  async shared(button: Name): Promise<Buffer> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return buffer(await download.createReadStream());
  }

  /** The app restarts, on Case List. */
  async setTextScale(textScale: number): Promise<void> {
    const restarted = this.page.waitForEvent('load');
    await this.page.evaluate((scale) => window.phone?.setTextScale(scale), textScale);
    await restarted;
    await this.page.waitForFunction(() => window.phone !== undefined);
  }

  setOffline = (isOffline: boolean) =>
    this.page.evaluate((offline) => window.phone?.setOffline(offline), isOffline);
  stopClockAt = (time: number) =>
    this.page.evaluate(
      (stoppedAt) => Object.assign(window.phone?.clock ?? {}, { stoppedAt }),
      time,
    );
  reminders = (list: 'pending' | 'rung') =>
    this.page.evaluate((name) => window.phone?.reminders[name], list);
}
