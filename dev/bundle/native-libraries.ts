import { readdirSync } from 'node:fs';
import path from 'node:path';
import { devDependencies } from '../../package.json';
import {
  OUTPUT,
  PLATFORMS,
  inPackage,
  reactNative,
  readJson,
  type Platform,
} from './cli';

interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const hasNativeCode = (name: string): boolean =>
  name !== 'react-native' &&
  readdirSync(inPackage(name)).some(file => file.endsWith('.podspec'));

const specNameOf = (name: string): string | undefined =>
  readJson<{ codegenConfig?: { name: string } }>(
    inPackage(name, 'package.json'),
  ).codegenConfig?.name;

const generateCode = (platform: Platform): string[] => {
  const outputPath = path.join(OUTPUT, `codegen-${platform}`);
  reactNative('codegen', { platform, outputPath });
  return readdirSync(outputPath, { recursive: true, encoding: 'utf8' }).map(
    file => path.parse(file).name,
  );
};

/** Returns a line for each native library that autolinking or codegen misses. */
export const checkNativeLibraries = (): string[] => {
  const libraries = Object.keys(devDependencies).filter(hasNativeCode);
  const specs = libraries.flatMap(name => specNameOf(name) ?? []);
  const { dependencies } = JSON.parse(reactNative('config')) as Autolinking;

  return PLATFORMS.flatMap(platform => {
    const generated = generateCode(platform);
    const unlinked = libraries.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    const missed = specs.filter(spec => !generated.includes(spec));
    console.log(
      `${platform}: linked ${libraries.length - unlinked.length} of ${libraries.length} native libraries, ` +
        `generated ${specs.length - missed.length} of ${specs.length} specs`,
    );
    return [
      ...unlinked.map(name => `${platform}: autolinking misses ${name}`),
      ...missed.map(spec => `${platform}: codegen misses ${spec}`),
    ];
  });
};
