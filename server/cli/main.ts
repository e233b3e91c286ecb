#!/usr/bin/env node
import { runCommand } from './program';

// A reader such as `head` may leave before the end.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

runCommand(process.argv.slice(2));
