/** Spellings and their usual ARPAbet sounds. The first that matches wins. */
const SPELLINGS: [spelling: string, sounds: string][] = [
  ['tion', 'SH AH N'],
  ['t?ch', 'CH'],
  ['sh', 'SH'],
  ['th', 'TH'],
  ['ph', 'F'],
  ['zh', 'JH'],
  ['ng', 'NG'],
  ['qu', 'K W'],
  ['c(?=[eiy])', 'S'],
  ['ck|c|q', 'K'],
  ['^x', 'SH'],
  ['x', 'K S'],
  ['j', 'JH'],
  ['h', 'HH'],
  ['y(?=[aeiou])', 'Y'],
  ['ee|ea|[iy]$', 'IY'],
  ['oo|u$', 'UW'],
  ['a[iy]|e[iy]|a(?=[^aeiou]e$)', 'EY'],
  ['igh|[iy](?=[^aeiou]e$)', 'AY'],
  ['oa|o$|o(?=[^aeiou][aeiou])', 'OW'],
  ['ao|o[uw]', 'AW'],
  ['o[iy]', 'OY'],
  ['[eiu]r(?![aeiou])', 'ER'],
  ['(?<=[aeiou][^aeiou])e$', ''],
  ['a(?=[^aeiou]?[aeiou]|r|$)|o', 'AA'],
  ['a', 'AE'],
  ['e', 'EH'],
  ['[iy]', 'IH'],
  ['u(?=[^aeiou][aeiou])', 'UW'],
  ['u', 'AH'],
];
const SPELLING = new RegExp(`${SPELLINGS.map(([letters]) => `(${letters})`).join('|')}|[a-z]`, 'g');

/** A guess, in ARPAbet, at a word that the dictionary lacks: mostly names and new coinages. */
export function soundOut(word: string): string {
  return [...word.replace(/([^aeiou])\1/g, '$1').matchAll(SPELLING)]
    .map(
      ([letters, ...groups]) => SPELLINGS[groups.findIndex(Boolean)]?.[1] ?? letters.toUpperCase(),
    )
    .filter(Boolean)
    .join(' ')
    .replace(/\b[AEIOU][A-Z]\b/g, '$&0')
    .replace('0', '1');
}
