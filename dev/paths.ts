import path from 'node:path';

export const ROOT = path.join(__dirname, '..');
export const PREVIEW_BUILD = path.join(ROOT, '.cache/preview');
