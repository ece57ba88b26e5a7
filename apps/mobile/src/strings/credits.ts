/** Name, maker and licence. These are proper names, so they are the same in every language. */
export const credits = {
  models: [
    ['Whisper', 'OpenAI', 'Apache-2.0'],
    ['Silero VAD', 'Silero Team', 'MIT'],
    ['paraphrase-multilingual-MiniLM-L12-v2', 'Sentence Transformers', 'Apache-2.0'],
    ['Kokoro-82M', 'hexgrad', 'Apache-2.0'],
    ['Hy-MT2-1.8B', 'Tencent', 'Apache-2.0'],
    ['Qwen3.5-4B', 'Alibaba Cloud', 'Apache-2.0'],
  ],
  dictionaries: [
    ['EDICT', 'Electronic Dictionary Research and Development Group, edrdg.org', 'CC BY-SA 4.0'],
    ['CC-CEDICT', 'MDBG, cc-cedict.org', 'CC BY-SA 4.0'],
    ['WordNet 3.1', 'Princeton University', 'WordNet License'],
    ['IPADIC', 'Nara Institute of Science and Technology', 'NAIST-2003'],
    ['CMU Pronouncing Dictionary', 'Carnegie Mellon University', 'BSD-2-Clause'],
    ['jieba word list', 'The jieba authors', 'MIT'],
    ['OpenCC', 'OpenCC contributors', 'Apache-2.0'],
  ],
  pictures: [
    ['Open Peeps', 'Pablo Stanley', 'CC0'],
    ['Fluent Emoji', 'Microsoft', 'MIT'],
    ['Emojibase, CLDR', 'Emojibase contributors, Unicode', 'MIT, Unicode License'],
    ['Feather', 'Cole Bemis', 'MIT'],
    ['Inter, Noto Sans JP, Noto Sans SC', 'The Inter and Noto project authors', 'SIL OFL 1.1'],
    ['Klee One, LXGW WenKai, Patrick Hand', 'Fontworks, LXGW, Patrick Wagesreiter', 'SIL OFL 1.1'],
  ],
  software: [
    ['Expo, React Native, React', '650 Industries, Meta', 'MIT'],
    ['ts-fsrs', 'Open Spaced Repetition', 'MIT'],
    ['ONNX Runtime', 'Microsoft', 'MIT'],
    ['idb-keyval, crc-32', 'Jake Archibald, SheetJS', 'Apache-2.0'],
    ['llama.cpp, node-llama-cpp', 'Open source', 'MIT'],
    ['Lindera, pinyin-pro, winkNLP, Rough.js, Pitchy', 'Open source', 'MIT'],
    ['sharp, libvips', 'Open source', 'Apache-2.0, LGPL-3.0'],
  ],
} as const;
