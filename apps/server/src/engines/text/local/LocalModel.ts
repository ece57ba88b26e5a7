import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { EngineState } from '@lts/protocol';

import { ensureHubModel, type ModelStore } from '../../models/hub';
import { EngineProcess, EngineUnavailableError } from '../../process/EngineProcess';
import type { GenerateOptions, Output, Prompt, Role, TextModel } from '../textModel';
import { readHubFile } from './hubFile';
import type { LlamaConfig, LlamaMethods } from './llamaProcess';

const WITHOUT: Record<Role, string> = {
  translator: 'English readers get speech translation, and others get key words',
  explainer: 'cards get dictionary notes alone',
};

/** One download at a time, so that the translator does not share the line with the explainer. */
let lastDownload: Promise<unknown> = Promise.resolve();

/** A GGUF file, from the hub or on disk, that runs in a child process. */
export class LocalModel implements TextModel {
  private readonly switchedOff = new AbortController();
  private engine?: EngineProcess<LlamaMethods>;

  constructor(
    private readonly role: Role,
    source: string,
    private readonly store: ModelStore,
  ) {
    this.start(source).catch((error: Error) => {
      if (this.switchedOff.signal.aborted) return;
      this.switchedOff.abort();
      console.warn(
        `No ${role}: ${WITHOUT[role]}. ${error.message} ${role.toUpperCase()} can name a GGUF ` +
          'file on the hub or on disk, the URL of an OpenAI-compatible server, or none.',
      );
    });
  }

  get pid(): number | undefined {
    return this.engine?.pid;
  }

  state(): EngineState {
    return this.switchedOff.signal.aborted ? 'none' : (this.engine?.state() ?? 'loading');
  }

  async close(): Promise<void> {
    this.switchedOff.abort();
    await this.engine?.close();
  }

  async generate(prompt: Prompt, { signal, onText }: GenerateOptions): Promise<Output> {
    if (!this.engine) throw new EngineUnavailableError(`The ${this.role} is not running.`);
    return this.engine.call('generate', prompt, { signal, onProgress: onText });
  }

  private async start(source: string): Promise<void> {
    const config: LlamaConfig = { modelPath: await this.findFile(source), role: this.role };
    if (this.switchedOff.signal.aborted) return;
    this.engine = new EngineProcess({
      name: this.role,
      moduleUrl: new URL('./llamaProcess.ts', import.meta.url),
      config,
      isBackground: this.role === 'explainer',
    });
    await this.engine.start();
    console.log(`The ${this.role} is ready.`);
  }

  private async findFile(source: string): Promise<string> {
    if (existsSync(source)) return resolve(source);
    const hubFile = readHubFile(source);
    if (!hubFile) throw new Error(`There is no file ${source}.`);
    const path = join(this.store.modelsDir, hubFile.model.repo, hubFile.file);
    if (existsSync(path)) return path;
    const download = lastDownload.then(() =>
      ensureHubModel(hubFile.model, this.store, this.switchedOff.signal),
    );
    lastDownload = download.catch(() => undefined);
    await download;
    return path;
  }
}
