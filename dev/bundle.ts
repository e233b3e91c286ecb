import { mkdirSync, rmSync } from 'node:fs';
import { bundle, checkBytecode } from './bundle/bytecode';
import { OUTPUT, PLATFORMS } from './bundle/cli';
import { checkNativeLibraries } from './bundle/native-libraries';

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

// A stand-in that imports something of Node's would break every debug build.
bundle('android', 'dev/phone/index.js', 'debug');

const problems = [
  ...checkNativeLibraries(),
  ...PLATFORMS.flatMap(checkBytecode),
];
problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
