import path from 'node:path';
import type { Browser } from 'playwright-core';
import { accountRoutes } from '../../contract/accounts/routes';
import { openPhone, type PhoneOptions } from '../browser';
import { findAccessFaults, findMisfits, settle } from './checks';
import { OPTIONS } from './options';
import type { Scene, Setting } from './scene';
import { appWording } from './wording';

/** Saves a scene's pictures in one language and theme, and returns what was wrong. */
export const playScene = async (
  browser: Browser,
  scene: Scene,
  setting: Setting,
  theme: PhoneOptions['theme'],
): Promise<string[]> => {
  const { language, stage, cast } = setting;
  const who = scene.who ? await scene.who(setting) : cast.member;
  await who?.call(accountRoutes.updateMe, {
    body: { language, surveyLanguages: [language] },
  });
  const page = await openPhone(browser, stage.url, {
    token: who?.token,
    locale: language,
    theme,
    width: OPTIONS.width,
    fontScale: OPTIONS.fontScale,
    prepare: blank => scene.prepare?.(blank, setting),
  });
  page.setDefaultTimeout(15_000);
  const problems: string[] = [];
  page.on('pageerror', error =>
    problems.push(`${scene.name}: ${error.message}`),
  );

  const save = async (
    screen: string,
    findFaults: () => Promise<string[]>,
  ): Promise<void> => {
    const picture = `${screen}.${language}.${theme}.png`;
    await page.screenshot({ path: path.join(OPTIONS.folder, picture) });
    problems.push(...(await findFaults()).map(fault => `${picture}: ${fault}`));
  };

  const t = appWording(language);
  try {
    await scene.play({
      ...setting,
      page,
      t,
      tap: (key, values) => {
        const name = t(key, values);
        return page
          .getByRole('tab', { name })
          .or(page.getByRole('button', { name }))
          .last()
          .click();
      },
      shoot: async screen => {
        await settle(page, screen.endsWith('-loading'));
        await save(screen, async () => [
          ...(OPTIONS.fit ? await findMisfits(page) : []),
          ...(OPTIONS.axe ? await findAccessFaults(page) : []),
        ]);
      },
    });
  } catch (error) {
    await save(`failed-${scene.name}`, async () => [String(error)]);
  }
  await page.context().close();
  return problems;
};
