import { type Lang, LANGS } from '@lts/protocol';

/** Membership is not here: it is part of the balance, which the server owns. */
export interface Profile {
  isOnboarded: boolean;
  nativeLang: Lang;
  sourceLangs: Lang[];
  /** The other half's language in the last Face-to-face. */
  partnerLang?: Lang;
  /** With no trailing slash. Empty on a phone that has not been given one. */
  serverAddress: string;
  syncEnabled: boolean;
}

export function firstProfile(deviceLanguage: string | null, serverAddress: string): Profile {
  return {
    isOnboarded: false,
    nativeLang: LANGS.find((lang) => lang === deviceLanguage) ?? 'en',
    sourceLangs: [...LANGS],
    serverAddress,
    syncEnabled: false,
  };
}
