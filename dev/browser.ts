import { chromium, type Browser, type Page } from 'playwright-core';
import type { Language } from '../contract/languages';
import { findChromium } from './setup/programs';

export interface PhoneOptions {
  /** Without one, the app opens at Welcome. */
  token?: string;
  /** The phone's own language and region, such as `ar-EG`. */
  locale?: Language | `${Language}-${string}`;
  theme?: 'light' | 'dark';
  width?: number;
  timeZone?: string;
  /** The system's text size. */
  fontScale?: number;
  /** Runs before the app starts. */
  prepare?(page: Page): unknown;
}

export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });

/** Opens the app alone, at a phone's size, with storage of its own. */
export const openPhone = async (
  browser: Browser,
  url: string,
  options: PhoneOptions = {},
): Promise<Page> => {
  const {
    token,
    locale = 'en-US',
    theme = 'light',
    width = 390,
    timeZone = 'UTC',
  } = options;
  const context = await browser.newContext({
    locale,
    viewport: { width, height: Math.round((width * 844) / 390) },
    colorScheme: theme,
    timezoneId: timeZone,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  await page.addInitScript(`window.fontScale = ${options.fontScale ?? 1}`);
  await options.prepare?.(page);
  await page.goto(`${url}/app.html${token ? `#token=${token}` : ''}`);
  return page;
};
