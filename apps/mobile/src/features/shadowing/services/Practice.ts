import { createStore } from 'zustand/vanilla';

import { loudnessOf } from '@/domain/audio/pcm';
import { MicrophoneError, type MicrophoneProblem } from '@/domain/ports/microphone';
import type { Services } from '@/domain/ports/services';
import { compareContours, type Comparison } from '@/domain/shadowing/compare';
import { longestTakeMs, Take } from '@/domain/shadowing/Take';

import type { Reference } from './fetchReference';

export type PracticeProblem = MicrophoneProblem | 'noVoice' | 'notPlayed' | 'notSaved';

export interface PracticeState {
  phase: 'idle' | 'playing' | 'opening' | 'listening';
  /** Of the microphone, from 0 to 1. */
  loudness: number;
  result?: Comparison;
  problem?: PracticeProblem;
}

/** Hearing one card's voice and saying it back. One thing happens at a time. */
export class Practice {
  readonly state = createStore<PracticeState>(() => ({ phase: 'idle', loudness: 0 }));
  private underWay?: AbortController;
  private endTake?: () => void;

  constructor(
    private readonly services: Services,
    private readonly cardId: string,
    private readonly reference: Reference,
  ) {}

  async play(): Promise<void> {
    if (this.state.getState().phase === 'opening' || this.services.microphone.isLive.get()) return;
    const signal = this.begin('playing');
    const problem = await this.services.voicePlayer.play(this.reference.wav, signal).then(
      () => undefined,
      () => 'notPlayed' as const,
    );
    if (!signal.aborted) this.state.setState({ phase: 'idle', problem });
  }

  async attempt(): Promise<void> {
    const signal = this.begin('opening');
    const take = new Take(this.reference.durationMs);
    let problem: PracticeProblem | undefined;
    try {
      await this.listen(take, signal);
      if (!signal.aborted) problem = await this.score(take);
    } catch (error) {
      problem = error instanceof MicrophoneError ? error.problem : 'notSaved';
    } finally {
      take.erase();
    }
    if (!signal.aborted) this.state.setState({ phase: 'idle', loudness: 0, problem });
  }

  /** Ends the attempt early, and scores what was said. */
  finish(): void {
    this.endTake?.();
  }

  /** Stops the voice, or drops the attempt unscored. */
  cancel(): void {
    this.underWay?.abort();
    this.state.setState({ phase: 'idle', loudness: 0 });
  }

  private begin(phase: PracticeState['phase']): AbortSignal {
    this.underWay?.abort();
    this.underWay = new AbortController();
    this.state.setState({ phase, problem: undefined });
    return this.underWay.signal;
  }

  private async listen(take: Take, signal: AbortSignal): Promise<void> {
    let end!: () => void;
    const ended = new Promise<void>((resolve) => (end = resolve));
    signal.addEventListener('abort', end);
    const release = await this.services.microphone.open((chunk) => {
      take.push(chunk);
      this.state.setState({ loudness: loudnessOf(chunk) });
      if (take.isOver) end();
    });
    // A call can take the microphone without a word, and then no audio comes to fill the take.
    const timer = setTimeout(end, longestTakeMs(this.reference.durationMs) + 1000);
    // Only from here, since Android's permission dialog also sends the app to the background.
    const unwatch = this.services.onLeftForeground(() => this.cancel());
    this.endTake = end;
    if (!signal.aborted) this.state.setState({ phase: 'listening', result: undefined });
    await ended;
    clearTimeout(timer);
    unwatch();
    release();
  }

  private async score(take: Take): Promise<PracticeProblem | undefined> {
    const contour = take.contour();
    if (!contour) return 'noVoice';
    const result = compareContours(this.reference.contour, contour);
    this.state.setState({ result });
    const { store, newId, now } = this.services;
    const attempt = { id: newId(), cardId: this.cardId, score: result.score, at: now() };
    await store.write(({ shadowAttempts }) => shadowAttempts.insert(attempt));
    return undefined;
  }
}
