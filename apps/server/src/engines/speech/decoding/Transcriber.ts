import { type Lang, SAMPLE_RATE_HZ } from '@lts/protocol';

import type { EnglishWording, LanguageChange, RecognitionJob, Transcript } from '../recogniser';
import type { Speller } from '../soundAlikes/Speller';
import { SAMPLES_PER_FRAME } from '../Whisper';
import type { Beam, Reading, Search } from './beam';
import { toSimplified } from './chineseScript';
import { evidenceOfChange, type LanguageOdds, likelyLanguages } from './languages';
import { findReadings } from './search';
import { TokenNode, type TokenTree } from './TokenTree';
import type { Vocabulary } from './Vocabulary';

const BEAMS = {
  partial: { width: 1, margin: 0 },
  final: { width: 3, margin: 3 },
  english: { width: 4, margin: 5, wantsAll: true },
} satisfies Record<string, Beam>;
/** In favour of the language of the line before. */
const STAYING_BONUS = 0.5;
/** More than anyone says, so that a loop comes to an end. */
const TOKENS_PER_SECOND = 14;
const SPARE_TOKENS = 10;

/** Reads one encoded utterance: its language, its words, and its English. */
export class Transcriber {
  private readonly root: TokenNode;

  constructor(
    private readonly tree: TokenTree,
    private readonly vocabulary: Vocabulary,
    private readonly speller: Speller,
    private readonly job: RecognitionJob,
  ) {
    this.root = new TokenNode(vocabulary.instruction('startoftranscript'));
  }

  /** Asks for the language on each side of each pause, by letting the decoder hear that side only. */
  async findLanguageChange(): Promise<LanguageChange | null> {
    const { langs, pauses } = this.job;
    if (langs.length < 2) return null;
    const hearing = (from: number, to: number): TokenNode =>
      new TokenNode(this.root.token, undefined, [from / SAMPLES_PER_FRAME, to / SAMPLES_PER_FRAME]);
    const sides = pauses.map((at) => [hearing(0, at), hearing(at, Infinity)] as const);
    await this.tree.evaluate([this.root, ...sides.flat()]);
    const evidence = sides.map(([before, after]) =>
      evidenceOfChange(langs, this.oddsAt(before), this.oddsAt(after)),
    );
    const strongest = Math.max(...evidence);
    return strongest > 0 ? { changesAt: pauses[evidence.indexOf(strongest)]! } : null;
  }

  async transcribe(): Promise<Transcript> {
    const { tree, vocabulary, job, root } = this;
    await tree.evaluate([root]);
    const odds: LanguageOdds = (lang) =>
      this.oddsAt(root)(lang) + (lang === job.previousLang ? STAYING_BONUS : 0);
    const searches = likelyLanguages(job.langs, odds)
      .slice(0, job.isPartial ? 1 : undefined)
      .map((lang): Search => ({
        ...this.search(lang, 'transcribe'),
        beam: job.isPartial ? BEAMS.partial : BEAMS.final,
        draft: job.draft?.lang === lang ? job.draft.tokens : undefined,
      }));
    const readings = (await findReadings(tree, vocabulary, searches)).map(([best]) => best!);
    const merits = readings.map(({ logProb }, at) => logProb + odds(searches[at]!.script));
    const best = merits.indexOf(Math.max(...merits));
    return this.transcriptOf(readings[best]!, searches[best]!);
  }

  async translate(lang: Lang): Promise<EnglishWording[]> {
    const search = { ...this.search(lang, 'translate'), beam: BEAMS.english };
    const [readings] = await findReadings(this.tree, this.vocabulary, [search]);
    return readings!.map(({ tokens, logProb }) => ({
      text: this.vocabulary.textOf(tokens).trim(),
      logProb,
    }));
  }

  private oddsAt(start: TokenNode): LanguageOdds {
    return (lang) => start.logProbs![this.vocabulary.instruction(lang)]!;
  }

  private search(lang: Lang, task: 'transcribe' | 'translate'): Omit<Search, 'beam'> {
    const { vocabulary, job } = this;
    const prompt = [vocabulary.instruction(lang), vocabulary.instruction(task)];
    return {
      start: this.root.follow(...prompt, vocabulary.firstTimestamp),
      script: task === 'translate' ? 'en' : lang,
      lastFrame: job.speechLength / SAMPLES_PER_FRAME,
      maxTokens: SPARE_TOKENS + (TOKENS_PER_SECOND * job.speechLength) / SAMPLE_RATE_HZ,
    };
  }

  private async transcriptOf(
    { tokens, logProb, isEnded }: Reading,
    { start, script: lang }: Search,
  ): Promise<Transcript> {
    const { tree, vocabulary, job } = this;
    const text = await this.speller.respell(vocabulary.textOf(tokens), lang, job.hints, {
      tree,
      nodeOf: (line) => start.follow(...vocabulary.tokensOf(line)),
    });
    return {
      lang,
      tokens,
      text: (lang === 'zh' ? toSimplified(text) : text).trim(),
      confidence: logProb / tokens.length,
      noSpeech: Math.exp(this.root.logProbs![vocabulary.noSpeech]!),
      isRunaway: !isEnded,
    };
  }
}
