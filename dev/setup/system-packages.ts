import { execSync, spawnSync } from 'node:child_process';
import { findChromium, findPostgres, findProgram, isRoot } from './programs';

interface Need {
  isPresent(): unknown;
  apt: string;
  brew?: string;
}

/** For the scripts that the app has no font of its own for. macOS has them all. */
const fontFor = (language: string, apt: string): Need => ({
  isPresent: () =>
    process.platform !== 'linux' ||
    spawnSync('fc-list', [`:lang=${language}`]).stdout?.length,
  apt: `fontconfig ${apt}`,
});

const NEEDS: Need[] = [
  { isPresent: findPostgres, apt: 'postgresql', brew: 'postgresql@17' },
  { isPresent: findChromium, apt: 'chromium', brew: 'google-chrome' },
  { isPresent: () => findProgram('openssl'), apt: 'openssl', brew: 'openssl' },
  fontFor('ja', 'fonts-noto-cjk'),
  fontFor('ko', 'fonts-noto-cjk'),
  fontFor('und-zsye', 'fonts-noto-color-emoji'),
];

const installCommand = (missing: Need[]): string | undefined => {
  if (findProgram('apt-get')) {
    const apt = `${isRoot ? '' : 'sudo -n '}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
    return `${apt} update; ${apt} install -y --no-install-recommends ${missing.map(need => need.apt).join(' ')}`;
  }
  return (
    findProgram('brew') &&
    `brew install ${missing.map(need => need.brew).join(' ')}`
  );
};

const missing = NEEDS.filter(need => !need.isPresent());
const command = missing.length > 0 && installCommand(missing);
if (command) {
  console.log(`Installing what the tests need: ${command}`);
  try {
    execSync(command, { stdio: 'inherit' });
  } catch {
    console.warn(
      'That did not work. Run it yourself with the rights it needs.',
    );
  }
}

if (!findChromium()) {
  console.error(
    'Chromium is missing. Install it, or set CHROMIUM_PATH to Chrome or Chromium.',
  );
  process.exit(1);
}
if (!findPostgres()) {
  console.warn(
    '\n!!! PostgreSQL is missing, so the tests run on PGlite, and those marked [PostgreSQL] are SKIPPED.' +
      '\n!!! Install it with "apt-get install postgresql" or "brew install postgresql@17".\n',
  );
  process.exitCode = process.env.CI ? 1 : 0;
}
