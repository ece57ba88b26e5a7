import { type Hint, type Lang, SAMPLE_RATE_HZ } from '@lts/protocol';
import { Converter } from 'opencc-js';

import { HintMatcher } from './decoding/HintMatcher';
import { findReadings, S, type Search, tokensOf } from './decoding/search';
import { TokenNode, type TokenTree } from './decoding/TokenTree';
import type { Vocabulary } from './decoding/Vocabulary';
import type { RecognitionJob, Transcript } from './recogniser';
import { SAMPLES_PER_FRAME } from './Whisper';

export const T = { close: 3, prior: 0.5, trWidth: 3, langW: 1, textW: 1 };
const TOKENS_PER_SECOND = 14;
const SPARE_TOKENS = 10;

const toSimplified = Converter({ from: 'tw', to: 'cn' });
const toTraditional = Converter({ from: 'cn', to: 'tw' });

function matcherFor(hints: Hint[], lang: Lang): HintMatcher {
  const phrases = hints.filter((hint) => hint.lang === lang).map(({ text }) => text);
  const spellings =
    lang === 'zh' ? phrases.flatMap((text) => [toSimplified(text), toTraditional(text)]) : phrases;
  return new HintMatcher(spellings, lang);
}

/** Reads one encoded utterance: its language, its words, and its English. */
export class Transcriber {
  root: TokenNode;
  debug: unknown;

  constructor(
    private readonly tree: TokenTree,
    private readonly vocabulary: Vocabulary,
    public job: RecognitionJob,
  ) {
    this.root = new TokenNode(vocabulary.instruction('startoftranscript'));
  }

  async transcribe(): Promise<Transcript> {
    const { tree, vocabulary, job, root } = this;
    await tree.evaluate([root]);
    const odds = (lang: Lang): number =>
      root.logProbs![vocabulary.instruction(lang)]! + (lang === job.previousLang ? T.prior : 0);
    const ranked = [...job.langs].sort((a, b) => odds(b) - odds(a));
    const langs = ranked
      .slice(0, job.isPartial ? 1 : 2)
      .filter((lang) => odds(ranked[0]!) - odds(lang) < T.close);
    const searches = langs.map((lang): Search => ({
      ...this.search(lang, 'transcribe'),
      width: job.isPartial ? 1 : S.width,
      hints: matcherFor(job.hints, lang),
      draft: job.draft?.lang === lang ? job.draft.tokens : undefined,
    }));
    const readings = await findReadings(tree, vocabulary, searches);
    const transcripts = readings.map((reading, at): Transcript => {
      const lang = langs[at]!;
      const tokens = tokensOf(reading, searches[at]!);
      const text = vocabulary.textOf(tokens);
      return {
        lang,
        tokens,
        text: lang === 'zh' ? toSimplified(text) : text,
        confidence: reading.logProb / tokens.length,
        noSpeech: Math.exp(root.logProbs![vocabulary.noSpeech]!),
      };
    });
    this.debug = transcripts.map((t) =>
      [t.lang, odds(t.lang).toFixed(1), t.confidence.toFixed(2), t.tokens.length, t.text].join(' '),
    );
    const merit = ({ lang, confidence, tokens }: Transcript): number =>
      T.langW * odds(lang) + T.textW * confidence * tokens.length;
    return transcripts.sort((a, b) => merit(b) - merit(a))[0]!;
  }

  async translate(lang: Lang): Promise<string> {
    const search = { ...this.search(lang, 'translate'), width: T.trWidth };
    const [reading] = await findReadings(this.tree, this.vocabulary, [search]);
    return this.vocabulary.textOf(tokensOf(reading!, search));
  }

  private search(lang: Lang, task: 'transcribe' | 'translate'): Omit<Search, 'width'> {
    const { vocabulary, job } = this;
    const prompt = [
      vocabulary.instruction(lang),
      vocabulary.instruction(task),
      vocabulary.firstTimestamp,
    ];
    return {
      start: this.root.follow(...prompt),
      script: task === 'translate' ? 'en' : lang,
      lastFrame: job.speechLength / SAMPLES_PER_FRAME,
      maxTokens: SPARE_TOKENS + (TOKENS_PER_SECOND * job.speechLength) / SAMPLE_RATE_HZ,
    };
  }
}
