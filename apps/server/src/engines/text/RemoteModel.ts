import type { EngineState } from '@lts/protocol';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';

import { EngineUnavailableError } from '../process/EngineProcess';
import type { GenerateOptions, Output, Prompt, Role, TextModel } from './textModel';

const PROBE_INTERVAL_MS = 3000;
const PROBE_LIMIT_MS = 10_000;
const MAX_OUTPUT_LENGTH = 20_000;

const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })) });
const chunkSchema = z.object({
  choices: z.array(
    z.object({
      delta: z.object({ content: z.string().nullish() }).optional(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

/**
 * The operator's own OpenAI-compatible server, as `https://:KEY@host/v1#MODEL`. The key and the
 * model are optional; the default is the first model that the server lists.
 */
export class RemoteModel implements TextModel {
  private currentState: EngineState = 'loading';
  private readonly baseUrl: string;
  private readonly headers: Record<string, string> = { 'content-type': 'application/json' };
  private modelName?: string;
  private probeTimer?: NodeJS.Timeout;

  constructor(
    private readonly role: Role,
    private readonly url: URL,
  ) {
    const path = url.pathname.replace(/(\/chat\/completions)?\/*$/, '');
    this.baseUrl = url.origin + (path || '/v1');
    const key = decodeURIComponent(url.password || url.username);
    if (key) this.headers.authorization = `Bearer ${key}`;
    this.probeAfter(0);
  }

  state(): EngineState {
    return this.currentState;
  }

  async close(): Promise<void> {
    this.currentState = 'none';
    clearTimeout(this.probeTimer);
  }

  async generate(prompt: Prompt, options: GenerateOptions): Promise<Output> {
    const unavailable = new EngineUnavailableError(`The ${this.role}'s server did not answer.`);
    if (this.currentState !== 'ready') throw unavailable;
    try {
      return await this.complete(prompt, options);
    } catch {
      // The cause is dropped, since a server's error may quote the prompt.
      this.probeAfter(0);
      throw unavailable;
    }
  }

  private async complete(prompt: Prompt, { signal, onText }: GenerateOptions): Promise<Output> {
    const { temperature, topP, topK, repeatPenalty } = prompt.sampling;
    const response = await this.request('/chat/completions', {
      method: 'POST',
      signal,
      body: JSON.stringify({
        model: this.modelName,
        messages: [{ role: 'user', content: prompt.text }],
        stream: true,
        max_tokens: prompt.maxTokens,
        temperature,
        top_p: topP,
        top_k: topK,
        // vLLM's name, then llama.cpp's.
        repetition_penalty: repeatPenalty,
        repeat_penalty: repeatPenalty,
        // No thinking: vLLM's and llama.cpp's switch, then Ollama's.
        chat_template_kwargs: { enable_thinking: false },
        reasoning: { effort: 'none' },
        response_format: prompt.schema && {
          type: 'json_schema',
          json_schema: { name: 'answer', strict: true, schema: prompt.schema },
        },
      }),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error('The request was refused.');
    }
    const events = response
      .body!.pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream());
    let text = '';
    for await (const { data } of events) {
      if (data === '[DONE]') return { text, isWhole: true };
      const [choice] = chunkSchema.parse(JSON.parse(data)).choices;
      text += choice?.delta?.content ?? '';
      if (choice?.delta?.content) onText?.(text);
      if (choice?.finish_reason) return { text, isWhole: choice.finish_reason === 'stop' };
      if (text.length > MAX_OUTPUT_LENGTH) return { text, isWhole: false };
    }
    throw new Error('The reply broke off.');
  }

  /** A redirect is refused, so that what people say goes to the named server alone. */
  private request(path: string, init: RequestInit): Promise<Response> {
    return fetch(this.baseUrl + path, { ...init, headers: this.headers, redirect: 'error' });
  }

  private probeAfter(delayMs: number): void {
    clearTimeout(this.probeTimer);
    this.probeTimer = setTimeout(() => void this.probe(), delayMs).unref();
  }

  private async probe(): Promise<void> {
    const fault = await this.findModel().catch(() => 'cannot be reached');
    if (this.currentState === 'none') return;
    const state = fault ? 'down' : 'ready';
    if (state !== this.currentState) {
      const news = fault
        ? `${fault}. Check ${this.role.toUpperCase()}; it is tried again`
        : 'is ready';
      console.log(`The ${this.role} at ${this.baseUrl} ${news}.`);
    }
    this.currentState = state;
    if (fault) this.probeAfter(PROBE_INTERVAL_MS);
  }

  /** Gives what is wrong, if anything. Not every server lists its models. */
  private async findModel(): Promise<string | undefined> {
    const response = await this.request('/models', { signal: AbortSignal.timeout(PROBE_LIMIT_MS) });
    const list = modelListSchema.safeParse(await response.json().catch(() => null)).data;
    if (!response.ok && response.status !== 404) return `answered ${response.status}`;
    this.modelName = decodeURIComponent(this.url.hash.slice(1)) || list?.data[0]?.id;
    return undefined;
  }
}
