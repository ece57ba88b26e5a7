import type { Lang, ServerMessage, TranslationMessage } from '@lts/protocol';

import type { Engines, HeardLine, ToEnglish } from '../engines/engines';
import { plainAnalysis } from './plainAnalysis';
import { translateLine } from './translationLadder';
import { withinTime } from './withinTime';

const MAX_ANALYSIS_MS = 2000;
const MIN_CONTEXT_LINES = 2;
const MAX_CONTEXT_LINES = 6;
const MAX_CONTEXT_LENGTH = 400;

/**
 * The context grows and is then cut back. A window that slid with each line would change the start
 * of every prompt, and the translator could reuse none of its cache.
 */
function contextAfter(context: string[], line: string): string[] {
  const lines = [...context, line];
  const fits = (kept: string[]): boolean =>
    kept.length <= MAX_CONTEXT_LINES && kept.join('').length <= MAX_CONTEXT_LENGTH;
  return [lines, lines.slice(-MIN_CONTEXT_LINES), [line]].find(fits) ?? [];
}

/** Sends one stream's lines in spoken order, each final followed by its translations. */
export class Transcript {
  private lastSent = Promise.resolve();
  private context: string[] = [];
  private readonly translating = new Set<AbortController>();
  private readonly unfinished = new Set<Promise<unknown>>();

  constructor(
    private readonly targetLangs: Lang[],
    private readonly engines: Pick<Engines, 'lexicon' | 'translator'>,
    private readonly send: (message: ServerMessage) => void,
  ) {}

  addPartial(line: HeardLine): void {
    this.sendInTurn({ type: 'segment', ...line, isFinal: false });
  }

  retract(id: string): void {
    this.sendInTurn({ type: 'retract', id });
  }

  addFinal(line: HeardLine, toEnglish: ToEnglish): void {
    const { text, lang } = line;
    this.sendInTurn(
      withinTime(MAX_ANALYSIS_MS, () => this.engines.lexicon.analyse(text, lang))
        .catch(() => plainAnalysis(text, lang))
        .then((analysis) => ({ type: 'segment', ...line, isFinal: true, ...analysis })),
    );
    for (const targetLang of new Set(this.targetLangs)) {
      if (targetLang === lang) continue;
      const translation = this.translate(line, targetLang, toEnglish);
      this.unfinished.add(translation);
      void translation.then(() => this.unfinished.delete(translation));
    }
    this.context = contextAfter(this.context, text);
  }

  /** Resolves once every line so far has gone out with its translations. */
  async flush(): Promise<void> {
    await Promise.all([this.lastSent, ...this.unfinished]);
  }

  abandon(): void {
    for (const controller of this.translating) controller.abort();
  }

  private sendInTurn(message: ServerMessage | Promise<ServerMessage>): void {
    this.lastSent = this.lastSent.then(async () => this.send(await message));
  }

  private async translate(
    { id, text, lang }: HeardLine,
    targetLang: Lang,
    toEnglish: ToEnglish,
  ): Promise<void> {
    const lineSent = this.lastSent;
    const sendAfterLine = (
      result: Omit<TranslationMessage, 'type' | 'id' | 'lang'>,
    ): Promise<void> =>
      lineSent.then(() => this.send({ type: 'translation', id, lang: targetLang, ...result }));
    const controller = new AbortController();
    this.translating.add(controller);
    const result = await translateLine(
      {
        text,
        lang,
        targetLang,
        context: this.context,
        nextContext: contextAfter(this.context, text),
        toEnglish,
        onDraft: (draft) => void sendAfterLine({ text: draft, by: 'model', isFinal: false }),
        signal: controller.signal,
      },
      this.engines,
    );
    this.translating.delete(controller);
    await sendAfterLine({ ...result, isFinal: true });
  }
}
