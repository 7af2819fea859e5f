import type { ApiMember } from '@lahira/server/test/callers';
import { startApi } from '@lahira/server/test/startApi';
import type { Browser } from '@playwright/test';
import { preview } from 'vite';
import { createLocale } from '@i18n/locale';
import type { Preferences } from '@store/createPreferenceStore';
import { viteConfig } from '../preview/viteConfig';
import { Phone } from './Phone';

const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  deviceScaleFactor: 2,
  hasTouch: true,
  timezoneId: 'Asia/Jakarta',
};

export type TestEnvironment = Awaited<ReturnType<typeof startTestEnvironment>>;

/** The real server, with the built preview in front of it. */
export async function startTestEnvironment(browser: Browser) {
  const api = await startApi();
  const site = await preview(viteConfig({ url: api.url, clock: api.clock, databaseId: 'test' }));

  /** A device of its own. Given a member, it starts signed in as her. */
  async function openPhone(
    member?: ApiMember,
    { language = 'en', ...preferences }: Partial<Preferences> = {},
  ): Promise<Phone> {
    const { origin } = new URL(String(site.resolvedUrls?.local[0]));
    const stored: Record<string, object> = { 'settings/preferences': { language, ...preferences } };
    if (member) {
      stored['keystore/credentials'] = member;
    }
    const localStorage = Object.entries(stored).map(([key, value]) => ({
      name: `test/a/${key}`,
      value: JSON.stringify(value),
    }));
    const page = await browser.newPage({
      ...SMALL_PHONE,
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
    });
    await page.goto(`${origin}/phone.html`);
    await page.waitForFunction(() => window.phone !== undefined);
    return new Phone(page, createLocale(language, 'Asia/Jakarta').words);
  }

  return { api, openPhone, stop: () => site.close().then(api.stop) };
}
