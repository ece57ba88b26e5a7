import { type EngineState, type Lang, LANGS, type SessionMode } from '@lts/protocol';

import type { Profile } from '../profile';
import type { Segment } from '../sessions/session';

/** Who listens to which languages. `readerLang` is that of the phone's owner. */
export interface LivePlan {
  mode: SessionMode;
  readerLang: Lang;
  sourceLangs: Lang[];
}

export interface LanguagePair {
  owner: Lang;
  partner: Lang;
}

export function listenPlan({ nativeLang, sourceLangs }: Profile): LivePlan {
  return { mode: 'listen', readerLang: nativeLang, sourceLangs };
}

export function faceToFacePlan({ owner, partner }: LanguagePair): LivePlan {
  return { mode: 'f2f', readerLang: owner, sourceLangs: [owner, partner] };
}

/** The last partner's language, else the first other one that the owner expects to hear. */
export function firstPair({ nativeLang, sourceLangs, partnerLang }: Profile): LanguagePair {
  const partner = [partnerLang, ...sourceLangs, ...LANGS].find(
    (lang) => lang && lang !== nativeLang,
  );
  return { owner: nativeLang, partner: partner! };
}

/** The language tells who spoke, so taking the other side's swaps the two. */
export function withLanguage(
  pair: LanguagePair,
  side: keyof LanguagePair,
  lang: Lang,
): LanguagePair {
  const changed = { ...pair, [side]: lang };
  return changed.owner === changed.partner ? { owner: pair.partner, partner: pair.owner } : changed;
}

export function targetLangsOf(plan: LivePlan): Lang[] {
  return plan.mode === 'f2f' ? plan.sourceLangs : [plan.readerLang];
}

/** Side `a` is the owner's. Speech in the only language that is read needs no translation. */
export function routeOf(
  plan: LivePlan,
  lang: Lang,
): Pick<Segment, 'speakerSide' | 'translationLang'> {
  const side = lang === plan.readerLang ? 'a' : 'b';
  return {
    speakerSide: plan.mode === 'f2f' ? side : 'none',
    translationLang: targetLangsOf(plan).find((target) => target !== lang) ?? null,
  };
}

export type Offer = 'translation' | 'speech' | 'keyWords' | 'captions';

/** What a reader gets for speech in these languages. */
export function offerFor(readerLang: Lang, sourceLangs: Lang[], translator: EngineState): Offer {
  if (sourceLangs.every((lang) => lang === readerLang)) return 'captions';
  if (translator === 'ready') return 'translation';
  return readerLang === 'en' ? 'speech' : 'keyWords';
}
