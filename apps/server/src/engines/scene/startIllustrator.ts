import type { Settings } from '../../settings';
import type { Illustrator } from '../engines';
import { modelStoreOf } from '../models/modelStore';
import { EngineProcess } from '../process/EngineProcess';
import { embedClues, readClues, type SceneLexicon } from './clues';
import { ensureSceneFiles } from './sceneFiles';
import type { SceneMethods } from './sceneProcess';

export async function startIllustrator(
  settings: Settings,
  lexicon: SceneLexicon,
): Promise<Illustrator> {
  const engine = new EngineProcess<SceneMethods>({
    name: 'illustrator',
    moduleUrl: new URL('./sceneProcess.ts', import.meta.url),
    config: await ensureSceneFiles(modelStoreOf(settings), lexicon),
    isEssential: true,
    isBackground: true,
  });
  await engine.start();
  return {
    state: () => engine.state(),
    close: () => engine.close(),
    async draw(request) {
      const texts = await readClues(request, lexicon);
      const clues = await embedClues(texts, lexicon);
      const { phrase, lang } = request;
      const bytes = await engine.call('draw', { phrase, lang, texts, clues });
      return { bytes, contentType: 'image/webp' };
    },
  };
}
