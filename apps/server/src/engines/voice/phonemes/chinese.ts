const INITIALS: Record<string, string> = {
  ...{ b: 'p', p: 'pʰ', m: 'm', f: 'f', d: 't', t: 'tʰ', n: 'n', l: 'l' },
  ...{ g: 'k', k: 'kʰ', h: 'x', j: 'ʨ', q: 'ʨʰ', x: 'ɕ' },
  ...{ zh: 'ꭧ', ch: 'ꭧʰ', sh: 'ʂ', r: 'ɻ', z: 'ʦ', c: 'ʦʰ', s: 's' },
};

/** Finals in their full spelling, with v for ü. The tone goes before a closing n or ŋ. */
const FINALS: Record<string, string> = {
  ...{ a: 'a', ai: 'ai', an: 'an', ang: 'aŋ', ao: 'au', o: 'wo', ong: 'ʊŋ', ou: 'ou' },
  ...{ e: 'ɤ', ei: 'ei', en: 'ən', eng: 'əŋ', er: 'ɚ' },
  ...{ i: 'i', ia: 'ja', ian: 'jɛn', iang: 'jaŋ', iao: 'jau', ie: 'je', io: 'jɔ' },
  ...{ in: 'in', ing: 'iŋ', iong: 'jʊŋ', iou: 'jou', iu: 'jou' },
  ...{ u: 'u', ua: 'wa', uai: 'wai', uan: 'wan', uang: 'waŋ', uo: 'wo' },
  ...{ uei: 'wei', ui: 'wei', uen: 'wən', un: 'wən', ueng: 'wəŋ' },
  ...{ v: 'y', ve: 'ɥe', van: 'ɥɛn', vn: 'yn' },
};

/** Syllables that are not an initial and a final. */
const WHOLE_SYLLABLES: Record<string, string> = { o: 'ɔ', r: 'ɚ', n: 'ən', ng: 'ən', m: 'ən' };

/** By pinyin's combining tone mark. */
const TONES: Record<string, string> = {
  '\u0304': '→',
  '\u0301': '↗',
  '\u030c': '↓',
  '\u0300': '↘',
};

function tonelessSound(letters: string): string {
  const spelled = letters
    .replace(/^yu/, 'v')
    .replace(/^yi?/, 'i')
    .replace(/^wu?/, 'u')
    .replace(/^([jqx])u/, '$1v');
  const [, initial = '', final = ''] = /^([zcs]h|[^aeiouv])?(.*)$/.exec(spelled)!;
  const isBuzzed = final === 'i' && /^[zcsr]/.test(initial);
  const vowel = isBuzzed ? 'ɨ' : FINALS[final];
  return WHOLE_SYLLABLES[letters] ?? (vowel ? (INITIALS[initial] ?? '') + vowel : '');
}

function syllableSound(pinyin: string): string {
  const letters = pinyin.toLowerCase().normalize('NFD').replace('u\u0308', 'v');
  const tone = [...letters].map((mark) => TONES[mark] ?? '').join('');
  const sound = tonelessSound(letters.replace(/[^a-z]/g, ''));
  return sound && sound.replace(/[nŋ]?$/u, (ending) => tone + ending);
}

/** One word's sounds, from pinyin with tone marks and a space between syllables. */
export function chinesePhonemes(reading: string): string {
  return reading.split(' ').map(syllableSound).join('');
}
