import type { Command } from 'commander';
import { withApp } from '../context';

export const addServeCommand = (program: Command): Command =>
  program
    .command('serve')
    .description('run the API, the sockets and the jobs')
    .addHelpText(
      'after',
      `
SIGTERM or Ctrl-C finishes the requests under way and stops.
SIGHUP reads the certificate and the partners' secrets again.`,
    )
    .action(async () => withApp((await import('../serve.js')).serve));
