import type { Engine } from '../engines';

export interface StringsSchema {
  type: 'object';
  properties: Record<string, { type: 'string' }>;
  required: string[];
  additionalProperties: false;
}

/** One user message, with no system prompt. */
export interface Prompt {
  text: string;
  sampling: { temperature: number; topP: number; topK: number; repeatPenalty: number };
  maxTokens: number;
  /** Holds the output to JSON of this shape. */
  schema?: StringsSchema;
  isLive: boolean;
  /** How the next prompt is likely to start. */
  nextPrefix?: string;
}

export interface Output {
  text: string;
  /** False where the token limit cut it short. */
  isWhole: boolean;
}

export interface GenerateOptions {
  signal?: AbortSignal;
  /** Receives all the text written so far. */
  onText?: (text: string) => void;
}

/** A chat model, in a child process or on another server. */
export interface TextModel extends Engine {
  generate(prompt: Prompt, options: GenerateOptions): Promise<Output>;
}

export type Role = 'translator' | 'explainer';

export const LANGUAGE_NAMES = { ja: 'Japanese', en: 'English', zh: 'Chinese' } as const;

/**
 * Keeps users' text from posing as a special token or as a part of the prompt. The model's own
 * tokenizer cannot be left to do it: remote servers parse special tokens anywhere, and llama.cpp
 * always parses those like `<think>`.
 */
export function asPlainText(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/<(?! )/g, '‹')
    .replace(/[[【]/g, '(')
    .replace(/[\]】]/g, ')')
    .trim();
}
