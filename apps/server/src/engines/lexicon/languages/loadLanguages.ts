import type { Dictionary } from '../dictionary/Dictionary';
import type { Vocabulary } from '../dictionary/Vocabulary';
import { loadChinese } from './chinese/chinese';
import { loadEnglish } from './english/english';
import { loadJapanese } from './japanese/japanese';
import type { Languages } from './language';

export function loadLanguages(dictionary: Dictionary, vocabulary: Vocabulary): Languages {
  return {
    ja: loadJapanese(dictionary, vocabulary),
    en: loadEnglish(dictionary, vocabulary),
    zh: loadChinese(dictionary, vocabulary),
  };
}
