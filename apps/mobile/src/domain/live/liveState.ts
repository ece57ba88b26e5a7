import type { EngineState, Lang, TranslatedBy } from '@lts/protocol';

import type { MicrophoneProblem } from '../ports/microphone';
import type { GoldSpan, Segment } from '../sessions/session';

/** Why the app paused by itself. */
export type Halt =
  | MicrophoneProblem
  | 'microphoneStopped'
  | 'microphoneMuted'
  | 'noSpeech'
  | 'away'
  | 'connectionLost'
  | 'busy'
  | 'engineDown'
  | 'refused'
  | 'storage';

export interface LiveLine extends Segment {
  isFinal: boolean;
  /** Its connection may still bring the translation; otherwise a missing one must be asked for. */
  isStreaming: boolean;
}

export interface LiveState {
  status: 'starting' | 'listening' | 'reconnecting' | 'paused' | 'finishing' | 'ended';
  halt: Halt | null;
  lines: LiveLine[];
  /** Speech may have been missed since the last final line. */
  isInGap: boolean;
  billedSeconds: number;
  /** The part of `billedSeconds` from earlier connections, since each counts from zero. */
  earlierSeconds: number;
  secondsLeft: number | null;
  translator: EngineState | null;
  hasRunOut: boolean;
}

export type HeardLine = Omit<
  LiveLine,
  'translation' | 'translationBy' | 'gold' | 'followsGap' | 'isStreaming'
>;

export type LiveEvent =
  | { type: 'resumed' }
  | { type: 'translatorReported'; translator: EngineState }
  | { type: 'connected' }
  | { type: 'ticked'; billedSeconds: number; secondsLeft: number; translator: EngineState }
  | { type: 'lineHeard'; line: HeardLine }
  | { type: 'lineRetracted'; id: string }
  /** `by` is null for a draft. */
  | { type: 'lineTranslated'; id: string; lang: Lang; text: string; by: TranslatedBy | null }
  | { type: 'goldRead'; goldByLine: ReadonlyMap<string, GoldSpan[]> }
  | { type: 'disconnected' }
  | { type: 'outageBegan' }
  | { type: 'paused'; halt: Halt | null }
  | { type: 'stopped'; hasRunOut: boolean }
  | { type: 'saved' };

export const NOT_YET_LIVE: LiveState = {
  status: 'starting',
  halt: null,
  lines: [],
  isInGap: false,
  billedSeconds: 0,
  earlierSeconds: 0,
  secondsLeft: null,
  translator: null,
  hasRunOut: false,
};

export function isRunning({ status }: Pick<LiveState, 'status'>): boolean {
  return status === 'starting' || status === 'listening' || status === 'reconnecting';
}

export function lacksTranslation(
  line: Pick<Segment, 'translationLang' | 'translationBy'>,
): boolean {
  return line.translationLang !== null && line.translationBy === null;
}

export function lowTimeOf(secondsLeft: number | null): 'fiveMinutes' | 'oneMinute' | null {
  if (secondsLeft === null || secondsLeft > 300) return null;
  return secondsLeft > 60 ? 'fiveMinutes' : 'oneMinute';
}

/** From the end, where nearly all news belongs. */
export function findLine({ lines }: LiveState, id: string): LiveLine | undefined {
  return lines.findLast((line) => line.id === id);
}

function replacing(state: LiveState, old: LiveLine, next: LiveLine): LiveLine[] {
  const lines = [...state.lines];
  lines[lines.lastIndexOf(old)] = next;
  return lines;
}

function withHeardLine(state: LiveState, heard: HeardLine): LiveState {
  const known = findLine(state, heard.id);
  if (known?.isFinal) return state;
  const line: LiveLine = {
    ...heard,
    translation: '',
    translationBy: null,
    gold: [],
    followsGap: state.isInGap,
    isStreaming: true,
  };
  return {
    ...state,
    lines: known ? replacing(state, known, line) : [...state.lines, line],
    isInGap: state.isInGap && !line.isFinal,
  };
}

/** Partials and half-written translations end with their connection. */
function withoutDrafts(lines: LiveLine[]): LiveLine[] {
  return lines
    .filter(({ isFinal }) => isFinal)
    .map((line) =>
      line.isStreaming && lacksTranslation(line)
        ? { ...line, translation: '', isStreaming: false }
        : line,
    );
}

export function reduceLive(state: LiveState, event: LiveEvent): LiveState {
  switch (event.type) {
    case 'resumed':
      return { ...state, status: 'starting', halt: null };
    case 'translatorReported':
      return { ...state, translator: event.translator };
    case 'connected':
      return { ...state, status: 'listening', earlierSeconds: state.billedSeconds };
    case 'ticked': {
      const { secondsLeft, translator } = event;
      const billedSeconds = state.earlierSeconds + event.billedSeconds;
      return { ...state, billedSeconds, secondsLeft, translator };
    }
    case 'lineHeard':
      return withHeardLine(state, event.line);
    case 'lineRetracted':
      return {
        ...state,
        lines: state.lines.filter(({ id, isFinal }) => isFinal || id !== event.id),
      };
    case 'lineTranslated': {
      const line = findLine(state, event.id);
      if (line?.translationLang !== event.lang || line.translationBy) return state;
      const translated = { ...line, translation: event.text, translationBy: event.by };
      return { ...state, lines: replacing(state, line, translated) };
    }
    case 'goldRead': {
      const lines = state.lines.map((line) => {
        const gold = event.goldByLine.get(line.id);
        return gold ? { ...line, gold } : line;
      });
      return { ...state, lines };
    }
    case 'disconnected':
      return { ...state, lines: withoutDrafts(state.lines), isInGap: true };
    case 'outageBegan':
      return state.status === 'listening' ? { ...state, status: 'reconnecting' } : state;
    case 'paused':
      return { ...state, status: 'paused', halt: event.halt };
    case 'stopped':
      return { ...state, status: 'finishing', halt: null, hasRunOut: event.hasRunOut };
    case 'saved':
      return { ...state, status: 'ended' };
  }
}
