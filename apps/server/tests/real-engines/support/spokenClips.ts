import { setTimeout as sleep } from 'node:timers/promises';

import { decodeWav, type Lang, SAMPLE_RATE_HZ } from '@lts/protocol';

import { isSpoken, lengthMs, readClips, type SpokenClip } from '../../../../../bench/speech/clips';
import { toMono, toPcm16 } from '../../../../mobile/src/domain/audio/pcm';
import { Resampler } from '../../../../mobile/src/domain/audio/Resampler';
import type { Voice } from '../../../src/engines/engines';

const SENTENCES: Record<Lang, string[]> = {
  ja: ['明日の会議は午後から始まります。', '駅の近くに新しい店ができました。'],
  zh: ['我们下个星期一起去北京开会。', '今天的天气比昨天好多了。'],
  en: ['Please send me the report before Friday.', 'The train leaves early in the morning.'],
};

export async function synthesise(voice: Voice, lang: Lang, text: string): Promise<SpokenClip> {
  while (voice.state() === 'loading') await sleep(200);
  const { samples, sampleRate } = decodeWav(await voice.speak({ phrase: text, lang }));
  const resampled = new Resampler(sampleRate, SAMPLE_RATE_HZ).push(toMono(samples));
  return { file: text, lang, text, samples: toPcm16(resampled) };
}

/** A language's first or second clip, from the clips folder if one was given, else from the voice. */
export async function clipOf(voice: Voice, lang: Lang, number: number): Promise<SpokenClip> {
  if (!process.env.CLIPS_DIR) return synthesise(voice, lang, SENTENCES[lang][number]!);
  const clips = readClips(process.env.CLIPS_DIR).filter(isSpoken);
  return clips.filter((clip) => clip.lang === lang && lengthMs(clip.samples) < 6000)[number]!;
}
