import { readFile } from 'node:fs/promises';

import { type Lang, LANGS } from '@lts/protocol';
import sharp from 'sharp';

import type { Clues, Wording } from './clues';
import { CueIndex } from './CueIndex';
import { Dice } from './Dice';
import { drawScene } from './drawing/drawScene';
import { Handwriting } from './drawing/Handwriting';
import { planScene } from './planScene';
import { readScene } from './readScene';
import type { SceneFiles } from './sceneFiles';

export interface SceneJob {
  phrase: string;
  lang: Lang;
  texts: Clues<string> & Wording;
  clues: Clues<Float32Array>;
}

export type SceneMethods = { draw(job: SceneJob): Promise<Uint8Array> };

export async function load({ fontPaths, cueVectorsPath }: SceneFiles): Promise<SceneMethods> {
  // Its cache would keep people's phrases, and no two scenes are alike.
  sharp.cache(false);
  sharp.concurrency(1);
  const index = new CueIndex(await readFile(cueVectorsPath));
  const handwriting = new Handwriting(fontPaths);
  // Opening the fonts takes longer than a picture does, and should not fall on the first card.
  for (const lang of LANGS) handwriting.measure('a字', lang);
  return {
    draw({ phrase, lang, texts, clues }) {
      const reading = readScene(index, clues, texts);
      const plan = planScene(reading, new Dice(`${phrase}\n${texts.line}`));
      return drawScene(plan, { phrase, lang }, handwriting);
    },
  };
}
