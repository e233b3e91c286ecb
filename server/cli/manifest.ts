import { createRequire } from 'node:module';

// By the package's own name, since the compiled code sits one folder deeper than the source.
export const { version }: { version: string } = createRequire(__filename)(
  'sayworth/package.json',
);
