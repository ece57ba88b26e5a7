import type { Strings } from '..';

export const shadowing: Strings['shadowing'] = {
  play: '播放',
  stop: '停止',
  sayIt: '跟读',
  done: '完成',
  howTo: '先听示范，再用同样的语调说一遍。',
  listening: '正在听，请说出这个短语。',
  loudness: '麦克风音量',
  voice: '示范',
  you: '你',
  scale: (semitones) => `±${semitones} 个半音`,
  chartOfVoice: '示范的音高',
  chartOfBoth: '你的音高与示范的对比',
  verdicts: {
    close: '和示范非常接近。',
    fair: '就差一点。看看两条线在哪里分开。',
    far: '再听一遍，留意音调的起伏。',
  },
  problems: {
    noVoice: '没有听到声音，无法评分。请靠近麦克风再试一次。',
    notPlayed: '无法播放示范，请重试。',
    notSaved: '这次的分数未能保存。',
    denied: '跟读需要使用麦克风。你的声音不会被录下。',
  },
  notKept: '你的声音在本机评分后即被丢弃，只保留分数。',
  scores: '历史分数',
  best: '最佳',
  preparing: '正在准备示范',
  voiceFailed: '无法加载示范。',
  unspeakable: '无法朗读这个短语，请换一张卡片。',
  noCard: '这张卡片已不在卡组中。',
};
