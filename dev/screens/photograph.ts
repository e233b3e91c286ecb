import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { migrate } from '../../server/libs/migrate';
import { launchBrowser } from '../browser';
import { buildPreview } from '../build-preview';
import { startCluster } from '../database/cluster';
import { startPglite } from '../database/memory';
import { seedOnce } from '../seed';
import { signInCast } from '../seed/cast';
import { findPostgres } from '../setup/programs';
import { startWorld } from '../world';
import { OPTIONS } from './options';
import { playScene } from './play-scene';
import type { Scene } from './scene';
import { SCENES } from './scenes';

// Fewer would not repay the seeding of another service.
const SCENES_PER_STUDIO = 16;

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
      const cast = await signInCast(stage);
      for (const language of OPTIONS.languages) {
        for (const theme of OPTIONS.themes) {
          for (const problem of await playScene(
            browser,
            scene,
            { stage, language, cast },
            theme,
          )) {
            console.error(problem);
            process.exitCode = 1;
          }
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
  const queue = SCENES.filter(({ name }) =>
    OPTIONS.prefixes.some(prefix => name.startsWith(prefix)),
  );
  if (queue.length === 0) {
    console.error(
      `No scene's name starts so. They are: ${SCENES.map(({ name }) => name).join(', ')}`,
    );
    process.exit(1);
  }
  const studios = Math.min(
    availableParallelism(),
    Math.ceil(queue.length / SCENES_PER_STUDIO),
  );
  mkdirSync(OPTIONS.folder, { recursive: true });
  await buildPreview();
  await Promise.all(Array.from({ length: studios }, () => runStudio(queue)));
  console.log(`The pictures are in ${OPTIONS.folder}`);
  process.exit();
};

main();
