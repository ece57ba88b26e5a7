import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const APP_DIR = join(ROOT, 'apps/mobile');
export const WEB_DIR = process.env.WEB_DIR ?? join(ROOT, 'dist/web');
