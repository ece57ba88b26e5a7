import { type ChatWrapper, LlamaChat, type LlamaContext } from 'node-llama-cpp';

import type { GenerateOptions, Output, Prompt } from '../textModel';
import type { Turns } from './Turns';

/** Longer than the heading with which all prompts of one kind begin. */
const MIN_USEFUL_PREFIX = 40;

interface CacheSlot {
  chat: LlamaChat;
  /** The prompt whose tokens it holds. */
  text: string;
}

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** A context that works on one prompt at a time, and keeps one cached in each of its sequences. */
export class Lane {
  /** The least recently used comes first. */
  private slots: CacheSlot[];

  constructor(
    private readonly context: LlamaContext,
    chatWrapper: ChatWrapper,
    private readonly turns: Turns,
  ) {
    this.slots = Array.from({ length: context.totalSequences }, () => {
      // A hybrid model such as Qwen3.5 would otherwise keep up to 32 copies of its state.
      const contextSequence = context.getSequence({ checkpoints: { max: 1 } });
      return { chat: new LlamaChat({ contextSequence, chatWrapper }), text: '' };
    });
  }

  async generate(prompt: Prompt, { signal, onText }: Required<GenerateOptions>): Promise<Output> {
    return this.turns.take(signal, async () => {
      const slot = this.slotFor(prompt.text);
      const output = await this.write(slot, prompt, { signal, onText });
      if (prompt.nextPrefix) this.readAhead(slot, prompt.nextPrefix);
      return output;
    });
  }

  private async write(
    { chat }: CacheSlot,
    { text, sampling: { repeatPenalty, ...sampling }, maxTokens, schema }: Prompt,
    { signal, onText }: Required<GenerateOptions>,
  ): Promise<Output> {
    const { model, contextSize } = this.context;
    // The library would make room by dropping the start of the prompt, instruction and all.
    const room = contextSize - model.tokenize(text).length - 64;
    if (room < 32) throw new RangeError('The prompt is too long.');
    let written = '';
    const { response, metadata } = await chat.generateResponse([{ type: 'user', text }], {
      ...sampling,
      repeatPenalty: repeatPenalty > 1 && { penalty: repeatPenalty },
      maxTokens: Math.min(maxTokens, room),
      grammar: schema && (await model.llama.createGrammarForJsonSchema(schema)),
      signal,
      onTextChunk: (chunk) => onText((written += chunk)),
    });
    return { text: response, isWhole: metadata.stopReason !== 'maxTokens' };
  }

  /** Reads the next prompt's start while the speaker is still talking, unless a line is waiting. */
  private readAhead(slot: CacheSlot, text: string): void {
    if (this.turns.isAwaited) return;
    this.turns
      .take(new AbortController().signal, async () => {
        slot.text = text;
        await slot.chat.loadChatAndCompleteUserMessage([], {
          initialUserPrompt: text,
          maxTokens: 0,
        });
      })
      .catch(() => undefined);
  }

  private slotFor(text: string): CacheSlot {
    let [best, bestLength] = [this.slots[0]!, MIN_USEFUL_PREFIX];
    for (const slot of this.slots) {
      const length = sharedLength(slot.text, text);
      if (length > bestLength) [best, bestLength] = [slot, length];
    }
    this.slots = [...this.slots.filter((slot) => slot !== best), best];
    best.text = text;
    return best;
  }
}
