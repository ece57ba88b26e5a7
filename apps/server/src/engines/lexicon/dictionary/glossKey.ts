const ASIDE = /\s*\([^()]*\)/g;
const STAND_IN =
  /\b(?:someone|somebody|something|sb|sth|oneself|one|my|your|his|her|our|their)'s\b|\b(?:someone|somebody|something|sb|sth|my|your|his|her|our|their)\b/g;

export function withoutAsides(gloss: string): string {
  return gloss.replace(ASIDE, '').replace(ASIDE, '').trim();
}

/** Folds the ways in which dictionaries write one English gloss: "to stand sb up" is "stand up". */
export function glossKey(gloss: string): string {
  const bare = withoutAsides(gloss.toLowerCase())
    .replace(/[-_]/g, ' ')
    .replace(/[^a-z0-9' ]/g, '')
    .trim()
    .replace(/^(?:to be|to|be|an?|the) (?=.)/, '');
  return (bare.replace(STAND_IN, '').trim() || bare).replace(/ +/g, ' ');
}
