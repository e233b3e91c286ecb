import { mkdirSync, rmSync } from 'node:fs';
import { checkBytecode } from './bundle/bytecode';
import { OUTPUT, PLATFORMS } from './bundle/cli';
import { checkNativeLibraries } from './bundle/native-libraries';

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

const problems = [
  ...checkNativeLibraries(),
  ...PLATFORMS.flatMap(checkBytecode),
];
problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
