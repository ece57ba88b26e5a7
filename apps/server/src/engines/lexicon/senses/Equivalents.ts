import { similarity } from '../../meaning/vectors';
import type { Dictionary } from '../dictionary/Dictionary';
import { type Entry, isIdiom, type Sense } from '../dictionary/entry';
import { glossKey } from '../dictionary/glossKey';
import { type Candidate, candidateOf, type Search, weigh } from './candidate';
import { inJapaneseForms, toSimplified } from './characterForms';
import { senseText } from './chooseSense';
import type { Embedder } from './Embedder';
import { type Keys, keysOf, tellingWords } from './overlap';

const MAX_FINALISTS = 5;
/** A candidate that starts further behind than this cannot catch up. */
const MAX_HANDICAP = 3.5;
const MAX_SEARCH_WORDS = 8;
/** A wrong word is worse than none, and worse still for a sense that was not even meant. */
const MIN_TRUST = { meant: -0.9, other: 0.4 };
const DENIAL = /\b(?:no|not|never|cannot|can't|without|unable)\b/;

const byScore = (a: Candidate, b: Candidate): number => b.score - a.score;

/** Finds Japanese or Chinese words for a sense by reading their dictionary backwards. */
export class Equivalents {
  constructor(
    private readonly dictionary: Dictionary,
    private readonly embedder: Embedder,
  ) {}

  /** The fair matches, best first. Where none has the same gloss, those with like ones are tried. */
  async find(asked: Search): Promise<Candidate[]> {
    const { reading, target } = asked;
    const keys = this.keysFor(asked);
    const [mainKey = ''] = [...keys].find(([, weight]) => weight === 1) ?? [];
    const search = {
      ...asked,
      isPlain: this.dictionary.find('en', mainKey)[0]?.senses.length === 1,
    };
    const exact = [...keys.keys()].flatMap((key) => this.dictionary.glossedAs(target, key));
    const found = await this.judge([...exact, ...this.cognates(search)], keys, search);
    const isStrict = DENIAL.test(reading.sense.glosses[0] ?? '');
    if (found.some(({ trust }) => trust > 0) || isStrict || !search.context) return found;
    return this.judge([...found.map(({ entry }) => entry), ...this.alike(search)], keys, search);
  }

  /** EDICT glosses 確認する as "confirmation"; this gives "confirm". */
  verbsFor(sense: Sense): string[] {
    if (!sense.pos.includes('noun')) return [];
    return sense.glosses.slice(0, 3).flatMap((gloss) => {
      const [head = '', ...rest] = glossKey(gloss).split(' ');
      if (rest.length > 0 && !head.endsWith('ing')) return [];
      const [entry] = this.dictionary.find('en', head);
      const isVerb = entry?.senses.some(({ pos }) => pos.includes('verb'));
      // A noun that is only now and then a verb may mean something else as one: "to trouble".
      const usesAs = (wanted: string): number =>
        entry?.senses.reduce((sum, { pos, uses = 0 }) => sum + (pos[0] === wanted ? uses : 0), 0) ??
        0;
      const own = isVerb && usesAs('verb') * 2 >= usesAs('noun') ? head : undefined;
      const verb = own ?? (isVerb ? undefined : (entry?.verb ?? this.stemOf(head)));
      return verb ? [verb, ...rest].join(' ') : [];
    });
  }

  private stemOf(gerund: string): string | undefined {
    const stem = /^(.{2,})ing$/.exec(gerund)?.[1];
    const isVerb = (word: string): boolean =>
      this.dictionary.find('en', word)[0]?.senses.some(({ pos }) => pos.includes('verb')) ?? false;
    return stem && [`${stem}e`, stem, stem.slice(0, -1)].find(isVerb);
  }

  private keysFor({ reading, pos, lang }: Search): Keys {
    const { glosses } = reading.sense;
    if (pos === 'name') {
      // A name is its first words alone: "Madonna, US pop singer".
      return keysOf(reading, lang === 'en' ? [] : glosses[0]!.split(',', 1), lang);
    }
    const verbs = lang === 'en' ? [] : this.verbsFor(reading.sense);
    return keysOf(reading, pos === 'verb' ? [...verbs, ...glosses] : [...glosses, ...verbs], lang);
  }

  private async judge(pool: Entry[], keys: Keys, search: Search): Promise<Candidate[]> {
    const { reading, context, lang, target } = search;
    const others = pool.filter(
      (entry) => lang !== target || entry.reading !== reading.entry.reading,
    );
    const distinct = new Map(others.map((entry) => [entry.headword + entry.reading, entry]));
    const ranked = [...distinct.values()].map((e) => candidateOf(e, keys, search)).sort(byScore);
    const finalists = ranked
      .slice(0, MAX_FINALISTS)
      .filter(({ score }) => score > ranked[0]!.score - MAX_HANDICAP);
    if (finalists.length === 0) return [];
    const [sense, word, ...vectors] = await this.embedder.dictionaryWords([
      senseText(reading),
      reading.entry.headword,
      ...finalists.map(({ entry }) => entry.headword),
    ]);
    return finalists
      .map((candidate, at) =>
        weigh(candidate, {
          // The word stands for its usual sense, and an idiom's for its literal one.
          likeWord: similarity(context && !isIdiom(reading.entry) ? word! : sense!, vectors[at]!),
          likeSense: similarity(sense!, vectors[at]!),
          likeLine: similarity(context ?? sense!, vectors[at]!),
        }),
      )
      .filter(({ trust }) => trust >= MIN_TRUST[context ? 'meant' : 'other'])
      .sort(byScore);
  }

  private cognates({ reading: { entry }, lang, target }: Search): Entry[] {
    if (lang === target || !/^\p{sc=Han}{2,}$/u.test(entry.headword)) return [];
    const spellings =
      target === 'zh' ? [toSimplified(entry.headword)] : inJapaneseForms(entry.headword);
    return spellings
      .flatMap((spelling) => this.dictionary.find(target, spelling))
      .filter(({ senses }) => senses.length > 0);
  }

  private alike({ reading: { sense, entry }, pos, lang, target }: Search): Entry[] {
    const synonyms = pos === 'name' ? [] : sense.glosses;
    const words = (lang === 'en' ? [entry.headword, ...synonyms] : sense.glosses).flatMap(
      tellingWords,
    );
    return this.dictionary.glossedLike(target, words.slice(0, MAX_SEARCH_WORDS));
  }
}
