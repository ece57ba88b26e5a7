import type { Span } from '@lts/protocol';

import type { TokenNode, TokenTree } from '../decoding/TokenTree';

const MAX_CHECKED = 4;
/** A phrase must also fit what follows it: two words, or else three characters. */
const FOLLOWING = /^(?:(?:[^\p{L}]*\p{Script=Latin}+){1,2}|.{0,3})/u;

/** A part of a line that sounds like a phrase, and might have been it. */
export interface SoundAlike extends Span {
  phrase: string;
  /** How much less likely than what was heard the phrase may be, and still be preferred. */
  allowance: number;
}

/** How to ask the decoder what it thinks of a text. */
export interface Judge {
  tree: Pick<TokenTree, 'evaluate'>;
  /** The last node of a line that begins with this text. */
  nodeOf(text: string): TokenNode;
}

/** Tokens that the decoder has not judged yet count as certain, so this can only fall. */
function logProbSoFar(leaf: TokenNode): number {
  return leaf.path().reduce((sum, { parent, token }) => sum + (parent?.logProbs?.[token] ?? 0), 0);
}

function withCapitalOf(replaced: string, phrase: string): string {
  return /^\p{Lu}/u.test(replaced) ? phrase[0]!.toUpperCase() + phrase.slice(1) : phrase;
}

/** Puts a phrase in place of words that sound like it, where the audio bears it out nearly as well. */
export async function preferSoundAlikes(
  text: string,
  alikes: SoundAlike[],
  { tree, nodeOf }: Judge,
): Promise<string> {
  const trials = alikes.slice(0, MAX_CHECKED).map((alike) => {
    const { start, end } = alike;
    const nodeWith = (words: string): TokenNode =>
      nodeOf(text.slice(0, start) + words + FOLLOWING.exec(text.slice(end))![0]);
    const phrase = withCapitalOf(text.slice(start, end), alike.phrase);
    return { ...alike, phrase, heard: nodeWith(text.slice(start, end)), offered: nodeWith(phrase) };
  });
  type Trial = (typeof trials)[number];
  const leadOf = ({ offered, heard, allowance }: Trial): number =>
    logProbSoFar(offered) + allowance - logProbSoFar(heard);

  // The search has judged most of these tokens already, so most phrases are ruled out without a run.
  await tree.evaluate(trials.map(({ heard }) => heard.parent!));
  const hopeful = trials.filter((trial) => leadOf(trial) > 0);
  await tree.evaluate(hopeful.map(({ offered }) => offered.parent!));

  const chosen: Trial[] = [];
  for (const trial of hopeful.sort((a, b) => leadOf(b) - leadOf(a))) {
    const isClear = chosen.every(({ start, end }) => trial.end <= start || end <= trial.start);
    if (isClear && leadOf(trial) > 0) chosen.push(trial);
  }
  return chosen
    .sort((a, b) => b.start - a.start)
    .reduce(
      (line, { start, end, phrase }) => line.slice(0, start) + phrase + line.slice(end),
      text,
    );
}
