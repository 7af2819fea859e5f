import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on the PATH: install it, or set CHROMIUM to its executable.');
  }
  return { executablePath };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(chromiumOptions());
}

export async function printPdf(html: string): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}
