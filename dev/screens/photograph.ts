import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { AxeBuilder } from '@axe-core/playwright';
import type { Browser, Page } from 'playwright-core';
import { z } from 'zod';
import { accountRoutes } from '../../contract/accounts/routes';
import { languageSchema } from '../../contract/languages';
import { migrate } from '../../server/libs/migrate';
import { launchBrowser, openPhone } from '../browser';
import { buildPreview } from '../build-preview';
import { startCluster } from '../database/cluster';
import { startPglite } from '../database/memory';
import { ROOT } from '../paths';
import { seedOnce } from '../seed';
import { signInCast } from '../seed/cast';
import { findPostgres } from '../setup/programs';
import { startWorld } from '../world';
import type { Scene, Setting } from './scene';
import { SCENES } from './scenes';
import { appWording } from './wording';

const { values: flags } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    languages: { type: 'string', default: 'en,ar' },
    themes: { type: 'string', default: 'light,dark' },
    width: { type: 'string', default: '390' },
    'large-text': { type: 'boolean' },
    axe: { type: 'boolean' },
    fit: { type: 'boolean' },
  },
});
const languages = z.array(languageSchema).parse(flags.languages.split(','));
const themes = z
  .array(z.enum(['light', 'dark']))
  .parse(flags.themes.split(','));
const folder = path.resolve(
  process.env.SCREENS_DIR ?? path.join(ROOT, 'screens'),
);
const problems: string[] = [];

// Fewer would not repay the seeding of another service.
const SCENES_PER_STUDIO = 16;

const settle = async (page: Page, screen: string): Promise<void> => {
  await page.waitForTimeout(150);
  if (!screen.endsWith('-loading')) {
    await page
      .locator('[aria-busy="true"]:visible')
      .first()
      .waitFor({ state: 'detached' });
  }
  await page.evaluate('document.fonts.ready');
};

const checkAccess = async (page: Page, picture: string): Promise<void> => {
  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe')
    // A sheet under another, from which react-native-web has taken the role.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  for (const { id, impact, nodes } of violations) {
    if (impact === 'serious' || impact === 'critical') {
      problems.push(
        `${picture}: ${id} at ${nodes[0]?.html.replace(/ (class|style)=".*?"/g, '').slice(0, 160)}`,
      );
    }
  }
};

const playScene = async (
  browser: Browser,
  scene: Scene,
  setting: Setting,
  theme: (typeof themes)[number],
): Promise<void> => {
  const { language, stage, cast } = setting;
  const who = scene.who ? await scene.who(setting) : cast.member;
  await who?.call(accountRoutes.updateMe, {
    body: { language, surveyLanguages: [language] },
  });
  const page = await openPhone(browser, stage.url, {
    token: who?.token,
    locale: language,
    theme,
    width: Number(flags.width),
    prepare: async blank => {
      if (flags['large-text']) {
        await blank.addInitScript(
          'if (window === top) sessionStorage.fontScale = 1.3',
        );
      }
      await scene.prepare?.(blank, setting);
    },
  });
  page.setDefaultTimeout(15_000);
  page.on('pageerror', error =>
    problems.push(`${scene.name}: ${error.message}`),
  );

  const t = appWording(language);
  const pictureOf = (screen: string): string =>
    `${screen}.${language}.${theme}.png`;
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
        await settle(page, screen);
        await page.screenshot({ path: path.join(folder, pictureOf(screen)) });
        if (flags.axe) {
          await checkAccess(page, pictureOf(screen));
        }
        if (flags.fit) {
          const misfits = await page.evaluate<string[]>('remote.findMisfits()');
          problems.push(
            ...misfits.map(misfit => `${pictureOf(screen)}: ${misfit}`),
          );
        }
      },
    });
  } catch (error) {
    const picture = pictureOf(`failed-${scene.name}`);
    problems.push(`${picture}: ${String(error)}`);
    await page.screenshot({ path: path.join(folder, picture) });
  }
  await page.context().close();
};

/** Takes scenes from the queue and plays them on a seeded service of its own. */
const runStudio = async (queue: Scene[]): Promise<void> => {
  const database = await (findPostgres()
    ? startCluster({ settings: { fsync: 'off' } })
    : startPglite());
  await migrate(database.url);
  const stage = await startWorld({ databaseUrl: database.url });
  const browser = await launchBrowser();
  try {
    await seedOnce(stage);
    stage.open();
    for (let scene = queue.shift(); scene; scene = queue.shift()) {
      console.log(scene.name);
      for (const language of languages) {
        for (const theme of themes) {
          const setting = { stage, language, cast: await signInCast(stage) };
          await playScene(browser, scene, setting, theme);
        }
      }
    }
  } finally {
    await browser.close();
    await stage.stop();
    await database.stop();
  }
};

const main = async (): Promise<void> => {
  const prefixes = flags.only.split(',');
  const queue = SCENES.filter(({ name }) =>
    prefixes.some(prefix => name.startsWith(prefix)),
  );
  const studios = Math.min(
    availableParallelism(),
    Math.ceil(queue.length / SCENES_PER_STUDIO),
  );
  mkdirSync(folder, { recursive: true });
  await buildPreview();
  await Promise.all(Array.from({ length: studios }, () => runStudio(queue)));
  console.log([...problems, `The pictures are in ${folder}`].join('\n'));
  process.exit(problems.length > 0 ? 1 : 0);
};

main();
