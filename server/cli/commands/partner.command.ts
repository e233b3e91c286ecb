import type { Command } from 'commander';
import { endpointsOf } from '../../partners/endpoints';
import { partnersSection } from '../../partners/partners.config';
import { partnerWithId, wholeNumber } from '../arguments';
import { withApp, withContext, type Context } from '../context';
import { print } from '../output';
import { checkSample, type Sample } from '../partners/check';
import { showHealth, type HealthFlags } from '../partners/health';

const showUrls = async (
  { core: { config, settings } }: Context,
  id: string,
): Promise<void> => {
  const partner = partnerWithId(config.get(partnersSection), id);
  const paths = [
    ...endpointsOf(partner).map(({ tokenEnv, name }) =>
      ['callbacks', id, settings.secretNamed(tokenEnv), name].filter(Boolean),
    ),
    ...(partner.payouts ? [['payout-callbacks', id]] : []),
  ];
  print(
    paths.map(path => [settings.PUBLIC_URL, ...path].join('/')).join('\n') ||
      `${id} has neither "callbacks" nor "payouts".`,
  );
};

export const addPartnerCommands = (program: Command): void => {
  const partner = program
    .command('partner')
    .description('connect partners and watch how they do');

  partner
    .command('urls')
    .description('print the URLs for a partner to call; keep them secret')
    .argument('<id>', 'the partner')
    .action((id: string) => withContext(context => showUrls(context, id)));

  partner
    .command('check')
    .description('try a sample callback, crediting and keeping nothing')
    .argument('<id>', 'the partner')
    .argument('<url>', 'the whole URL that the partner called, in quotes')
    .option(
      '-H, --header <line>',
      '"Name: value"; repeat it for more',
      (line: string, lines: string[] = []) => [...lines, line],
    )
    .option('-d, --data <body>', 'the body of a POST')
    .option('--endpoint <name>', 'if the URL does not end in its name')
    .option('--from <address>', 'the sender, to try the address list too')
    .option('--file <file>', 'a configuration that is not applied yet')
    .action((id: string, url: string, flags: Omit<Sample, 'id' | 'url'>) =>
      withApp(context => checkSample(context, { id, url, ...flags })),
    );

  partner
    .command('health')
    .description('polls, finish rate, time to confirm, reversals and claims')
    .option('--days <count>', 'how far to look back', wholeNumber(180), 30)
    .option('--json', 'print JSON')
    .action((flags: HealthFlags) =>
      withContext(context => showHealth(context, flags)),
    );
};
