import { LANGS, type SegmentMessage, type ServerMessage } from '@lts/protocol';
import { createStore } from 'zustand/vanilla';

import type { Card } from '@/domain/cards/card';
import {
  findLine,
  type Halt,
  isRunning,
  lacksTranslation,
  type LiveEvent,
  type LiveState,
  NOT_YET_LIVE,
  reduceLive,
} from '@/domain/live/liveState';
import { type LivePlan, routeOf } from '@/domain/live/plan';
import type { Services } from '@/domain/ports/services';
import { translateLateLines } from '@/features/sessions/services/lateTranslations';

import { SessionWriter } from './SessionWriter';
import { type StreamTiming, Stretch } from './Stretch';

/** Bounds how much billed time a killed app's Session leaves out. */
const SAVE_EVERY_SECONDS = 10;

interface LiveSessionOptions {
  title: string;
  /** The cards that a line brought back for the first time in this Session. */
  onReturned(cards: Card[]): void;
  /** Billing has ended, for now or for good. */
  onTimeUsed(): void;
  timing?: StreamTiming;
}

/** A conversation under way. It outlives its screen for as long as the last line takes. */
export class LiveSession {
  readonly id: string;
  readonly state = createStore<LiveState>(() => NOT_YET_LIVE);
  readonly loudness = createStore<number>(() => 0);
  private readonly heardLangs = new Set<string>();
  private writer?: SessionWriter;
  private stretch?: Stretch;
  private lastStretchDone = Promise.resolve();
  private connectionStartMs = 0;

  constructor(
    private readonly services: Services,
    private plan: LivePlan,
    private readonly options: LiveSessionOptions,
  ) {
    this.id = services.newId();
  }

  /** Starts, or goes on after a pause. */
  resume(): void {
    if (this.stretch || this.isStopped) return;
    if (!this.services.isOnline.get()) return this.tell({ type: 'paused', halt: null });
    const { plan } = this;
    this.tell({ type: 'resumed' });
    this.stretch = new Stretch(
      this.services,
      plan,
      {
        onLoudness: (loudness) => this.loudness.setState(loudness, true),
        onTranslator: (translator) => this.tell({ type: 'translatorReported', translator }),
        onConnected: (heldMs) => this.begin(plan, heldMs),
        onMessage: (message) => this.receive(plan, message),
        onDisconnected: () => this.catchUp({ type: 'disconnected' }),
        onOutage: () => this.tell({ type: 'outageBegan' }),
        onHalt: (halt) => (halt === 'noBalance' ? void this.stop(true) : this.pause(halt)),
      },
      this.options.timing,
    );
    this.lastStretchDone = this.stretch.run(this.lastStretchDone).then(this.options.onTimeUsed);
  }

  pause(halt: Halt | null = null): void {
    if (!this.stretch) return;
    this.endStretch();
    this.tell({ type: 'paused', halt });
  }

  /** Languages are fixed for a stream, so a running one gives way to a new one. */
  replan(plan: LivePlan): void {
    this.plan = plan;
    if (!this.stretch) return;
    this.endStretch();
    this.resume();
  }

  /** Resolves once the last line is stored, or storage has failed. */
  async stop(hasRunOut = false): Promise<void> {
    if (this.isStopped) return;
    this.endStretch();
    this.tell({ type: 'stopped', hasRunOut });
    await this.lastStretchDone;
    const isSaved = (await this.writer?.close()) ?? true;
    this.tell(isSaved ? { type: 'saved' } : { type: 'paused', halt: 'storage' });
  }

  /** For when a return is taken back, or a card deleted, while the transcript is on screen. */
  async rereadGold(): Promise<void> {
    const ids = this.state.getState().lines.flatMap(({ id, gold }) => (gold.length ? [id] : []));
    if (ids.length === 0) return;
    const goldByLine = await this.services.store.read(({ segments }) => segments.goldOf(ids));
    this.tell({ type: 'goldRead', goldByLine });
  }

  private get isStopped(): boolean {
    const state = this.state.getState();
    return !isRunning(state) && state.status !== 'paused';
  }

  private tell(event: LiveEvent): void {
    this.state.setState((state) => reduceLive(state, event), true);
  }

  private endStretch(): void {
    this.stretch?.end();
    this.stretch = undefined;
  }

  private begin(plan: LivePlan, heldMs: number): void {
    const firstSampleAt = Math.round(this.services.now() - heldMs);
    const writer = (this.writer ??= this.openWriter(firstSampleAt));
    // A clock that is set back must not put new lines before old ones.
    const lastLineMs = this.state.getState().lines.at(-1)?.tStartMs ?? 0;
    this.connectionStartMs = Math.max(firstSampleAt - writer.startedAt, lastLineMs);
    for (const lang of plan.sourceLangs) this.heardLangs.add(lang);
    writer.note({ langs: LANGS.filter((lang) => this.heardLangs.has(lang)) });
    this.catchUp({ type: 'connected' });
  }

  private openWriter(startedAt: number): SessionWriter {
    const { id, plan, options } = this;
    return new SessionWriter(
      this.services,
      {
        id,
        mode: plan.mode,
        langs: [],
        startedAt,
        endedAt: null,
        billedSeconds: 0,
        title: options.title,
      },
      {
        onFailure: () => {
          if (this.isStopped) return;
          this.endStretch();
          this.tell({ type: 'paused', halt: 'storage' });
        },
        onGold: (segment, returned) => {
          this.tell({ type: 'goldRead', goldByLine: new Map([[segment.id, segment.gold]]) });
          if (returned.length > 0) options.onReturned(returned);
        },
      },
    );
  }

  /** At each end of a connection: stores the Session, and asks for translations that were cut off. */
  private catchUp(event: LiveEvent): void {
    this.tell(event);
    void this.writer?.save();
    if (this.isStopped) return;
    const late = this.state
      .getState()
      .lines.filter((line) => !line.isStreaming && lacksTranslation(line));
    void translateLateLines(this.services, late, ({ id, translationLang }, text, by) =>
      this.tellAndSave(id, { type: 'lineTranslated', id, lang: translationLang!, text, by }),
    );
  }

  private tellAndSave(lineId: string, event: LiveEvent): void {
    const before = this.state.getState();
    this.tell(event);
    const after = this.state.getState();
    if (after !== before) this.writer?.saveLine(findLine(after, lineId)!);
  }

  private receive(plan: LivePlan, message: ServerMessage): void {
    if (message.type === 'segment') {
      const event = this.heard(plan, message);
      if (message.isFinal) this.tellAndSave(message.id, event);
      else this.tell(event);
    } else if (message.type === 'translation') {
      const { id, lang, text, isFinal, by } = message;
      if (isFinal) this.tellAndSave(id, { type: 'lineTranslated', id, lang, text, by });
      else this.tell({ type: 'lineTranslated', id, lang, text, by: null });
    } else if (message.type === 'retract') {
      this.tell({ type: 'lineRetracted', id: message.id });
    } else if (message.type === 'tick') {
      this.tell({ ...message, type: 'ticked' });
      this.writer?.note({ billedSeconds: this.state.getState().billedSeconds });
      if (message.billedSeconds % SAVE_EVERY_SECONDS === 0) void this.writer?.save();
      if (message.secondsLeft === 0) void this.stop(true);
    }
  }

  private heard(plan: LivePlan, message: SegmentMessage): LiveEvent {
    const { id, lang, text, isFinal, tokens = [] } = message;
    const line = {
      id,
      sessionId: this.id,
      tStartMs: this.connectionStartMs + Math.round(message.tStartMs),
      lang,
      text,
      isFinal,
      tokens,
      suggested: message.suggested ?? { start: 0, end: text.length },
      ...routeOf(plan, lang),
    };
    return { type: 'lineHeard', line };
  }
}
