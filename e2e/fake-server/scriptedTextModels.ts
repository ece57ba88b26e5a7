import type { DictionaryNotes, Explanation, Lang, TranslateRequest } from '@lts/protocol';

import type { Explainer, TranslationJob, Translator } from '../../apps/server/src/engines/engines';
import { ScriptedEngine } from './ScriptedEngine';
import type { ScriptedLine } from './ScriptedListener';

type Parts = Omit<Explanation, 'text'>;

/** Each passes the server's checks for its language. */
export const SCRIPTED_TRANSLATION: Record<Lang, string> = {
  en: 'A scripted translation.',
  ja: '台本どおりの訳です。',
  zh: '按脚本给出的译文。',
};
export const SCRIPTED_USAGE: Record<Lang, string> = {
  en: 'Use it among colleagues.',
  ja: '同僚との会話で使います。',
  zh: '用于同事之间的对话。',
};
const EXAMPLES: Record<Lang, (phrase: string) => string> = {
  en: (phrase) => `Yesterday she said ${phrase} to me again.`,
  ja: (phrase) => `昨日もまた${phrase}と言われました。`,
  zh: (phrase) => `昨天她又对我说${phrase}。`,
};

export class ScriptedTranslator extends ScriptedEngine implements Translator {
  readonly jobs: TranslationJob[] = [];
  /** Runs between the first half of a translation and the whole: wait or throw here. */
  midway?: (job: TranslationJob) => Promise<unknown>;

  /** `translations` is keyed by the line or phrase. */
  constructor(readonly translations: Map<string, ScriptedLine['translations']>) {
    super();
  }

  async translate(job: TranslationJob): Promise<string> {
    this.requireReady();
    this.jobs.push(job);
    const text =
      this.translations.get(job.text)?.[job.targetLang] ?? SCRIPTED_TRANSLATION[job.targetLang];
    job.onText?.(text.slice(0, Math.ceil(text.length / 2)));
    await this.midway?.(job);
    return text;
  }
}

export class ScriptedExplainer extends ScriptedEngine implements Explainer {
  readonly requests: TranslateRequest[] = [];
  /** Each call takes the next of these, which overrides parts of an answer that passes. */
  readonly nextAnswers: Partial<Parts>[] = [];
  /** Runs before each answer: wait or throw here. */
  beforeAnswer?: (request: TranslateRequest, notes: DictionaryNotes) => Promise<unknown>;

  async explain(request: TranslateRequest, notes: DictionaryNotes): Promise<Parts> {
    this.requireReady();
    this.requests.push(request);
    await this.beforeAnswer?.(request, notes);
    return {
      usage: SCRIPTED_USAGE[request.nativeLang],
      example: EXAMPLES[request.lang](request.phrase),
      exampleTranslation: SCRIPTED_TRANSLATION[request.nativeLang],
      ...this.nextAnswers.shift(),
    };
  }
}
