import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import type { Lang } from '@lts/protocol';

import type { Meaning } from '../engines';
import type { ModelStore } from '../models/hub';
import { ensurePackageFiles } from '../models/packageFiles';
import { listCues } from './CueIndex';

const CHINESE_FONT = 'files/lxgw-wenkai-latin-700-normal.woff';

export interface SceneFiles {
  fontPaths: Record<Lang, string>;
  cueVectorsPath: string;
}

async function ensureFonts(store: ModelStore): Promise<Record<Lang, string>> {
  const { resolve } = createRequire(import.meta.url);
  // The package is 56 MB, of which one file is needed. Despite its name, it holds the whole font.
  const folder = await ensurePackageFiles(
    { spec: '@fontsource/lxgw-wenkai@5.3.0', files: [CHINESE_FONT] },
    store,
  );
  return {
    ja: resolve('@expo-google-fonts/klee-one/600SemiBold/KleeOne_600SemiBold.ttf'),
    en: resolve('@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf'),
    zh: join(folder, CHINESE_FONT),
  };
}

/** Embeds the catalogue's cues once. The file's name changes with them. */
async function ensureCueVectors({ modelsDir }: ModelStore, meaning: Meaning): Promise<string> {
  const cues = listCues();
  const version = createHash('sha256').update(cues.join('\n')).digest('hex').slice(0, 12);
  const path = join(modelsDir, 'scenes', `cues-${version}.f32`);
  if (existsSync(path)) return path;

  console.log('Preparing the scene catalogue');
  const vectors = await meaning.embed(cues);
  const unfinished = `${path}.${process.pid}.part`;
  await mkdir(dirname(path), { recursive: true });
  const bytes = vectors.map(({ buffer, byteOffset, byteLength }) =>
    Buffer.from(buffer, byteOffset, byteLength),
  );
  await writeFile(unfinished, Buffer.concat(bytes), { flush: true });
  await rename(unfinished, path);
  return path;
}

export async function ensureSceneFiles(store: ModelStore, meaning: Meaning): Promise<SceneFiles> {
  const [fontPaths, cueVectorsPath] = await Promise.all([
    ensureFonts(store),
    ensureCueVectors(store, meaning),
  ]);
  return { fontPaths, cueVectorsPath };
}
