import type { Command } from 'commander';
import { stringify } from 'yaml';
import type { Config } from '../../libs/config';
import { Problem } from '../../libs/problem';
import { partnersSection } from '../../partners/partners.config';
import { makePollsDue } from '../../partners/polls.queries';
import { describeChanges } from '../config/changes';
import { readConfigFile } from '../config/config-file';
import { withApp, withChange, type Change } from '../context';
import { counted, print } from '../output';
import { findProvidersInUse } from '../queries/money.queries';

const refuseToStrandPayouts = async (
  { tx }: Change,
  wanted: Config['get'],
): Promise<void> => {
  const providers = wanted(partnersSection).filter(({ payouts }) => payouts);
  for (const { id } of await findProvidersInUse(tx)) {
    if (!providers.some(provider => provider.id === id)) {
      throw new Problem(
        `"${id}" still has open payouts, so nothing has changed. Remove its methods and cards now, and the partner once they have settled.`,
      );
    }
  }
};

const apply = async (
  change: Change,
  file: string,
  dryRun: boolean,
): Promise<string[]> => {
  const { app, core, tx, record } = change;
  const wanted = await readConfigFile(change, file);
  await refuseToStrandPayouts(change, wanted);

  const changed = app.configSections
    .map(section => ({
      section,
      lines: describeChanges(
        section.name,
        core.config.get(section),
        wanted(section),
      ),
    }))
    .filter(({ lines }) => lines.length > 0);
  const lines = changed.flatMap(part => part.lines);
  if (!dryRun) {
    for (const { section } of changed) {
      await core.config.set(tx, section, wanted(section));
    }
    // A mended feed should not wait out its interval.
    if (changed.some(({ section }) => section === partnersSection)) {
      await makePollsDue(tx);
    }
    await record('apply', lines);
  }
  return lines;
};

export const addConfigCommands = (program: Command): void => {
  program
    .command('apply')
    .description('put a configuration file into effect, without a restart')
    .argument('<file>', 'YAML, as "init" writes it')
    .option('--dry-run', 'check the file and show the change, but make none')
    .addHelpText(
      'after',
      '\nA section in the file replaces that section. One left out stays as it is.',
    )
    .action(async (file: string, { dryRun = false }: { dryRun?: boolean }) => {
      const lines = await withChange(change => apply(change, file, dryRun));
      lines.forEach(print);
      print(
        lines.length === 0
          ? 'Nothing to change.'
          : `${dryRun ? 'Would make' : 'Made'} ${counted(lines.length, 'change')}.`,
      );
    });

  program
    .command('config')
    .description('print the configuration in effect, with its defaults')
    .action(() =>
      withApp(async ({ app, core }) => {
        const sections = app.configSections.map(section => [
          section.name,
          core.config.get(section),
        ]);
        print(stringify(Object.fromEntries(sections)).trimEnd());
      }),
    );
};
