import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { EngineState } from '@lts/protocol';

import type { HubModel, ModelStore } from '../../models/hub';
import { EngineProcess, EngineUnavailableError } from '../../process/EngineProcess';
import type { GenerateOptions, Output, Prompt, Role, TextModel } from '../textModel';
import type { DownloadMethods } from './downloadProcess';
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
  private isOff = false;
  private downloader?: EngineProcess<DownloadMethods>;
  private engine?: EngineProcess<LlamaMethods>;

  constructor(
    private readonly role: Role,
    source: string,
    private readonly store: ModelStore,
  ) {
    this.start(source).catch((error: Error) => {
      if (this.isOff) return;
      this.isOff = true;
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
    return this.isOff ? 'none' : (this.engine?.state() ?? 'loading');
  }

  async close(): Promise<void> {
    this.isOff = true;
    await Promise.all([this.downloader?.close(), this.engine?.close()]);
  }

  async generate(prompt: Prompt, { signal, onText }: GenerateOptions): Promise<Output> {
    if (!this.engine) throw new EngineUnavailableError(`The ${this.role} is not running.`);
    return this.engine.call('generate', prompt, { signal, onProgress: onText });
  }

  private async start(source: string): Promise<void> {
    const config: LlamaConfig = { modelPath: await this.findFile(source), role: this.role };
    if (this.isOff) return;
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
    const download = lastDownload.then(() => this.download(hubFile.model));
    lastDownload = download.catch(() => undefined);
    await download;
    return path;
  }

  private async download(model: HubModel): Promise<void> {
    if (this.isOff) return;
    const downloader = (this.downloader = new EngineProcess<DownloadMethods>({
      name: `${this.role}'s download`,
      moduleUrl: new URL('./downloadProcess.ts', import.meta.url),
      config: this.store,
    }));
    await downloader.start();
    const fault = await downloader
      .call('download', model, {
        onProgress: (percent: number) => console.log(`Downloading the ${this.role}: ${percent}%`),
      })
      .catch(() => `Its download stopped. Check the space in ${this.store.modelsDir}.`);
    await downloader.close();
    if (fault) throw new Error(fault);
  }
}
