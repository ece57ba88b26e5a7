import type {
  Balance,
  ExplainRequest,
  Explanation,
  Health,
  ImageRequest,
  LookupResponse,
  PhraseInLine,
  ShareRequest,
  ShareResponse,
  SpeakRequest,
  TranslateRequest,
  TranslateResponse,
} from '@lts/protocol';

import type { AccountBackend } from './accountBackend';

/** A refusal from the server, or, with status 0, no answer at all. */
export class BackendError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }

  /** Whether the same request may well succeed later. */
  get isPassing(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export interface Download {
  bytes: Uint8Array;
  contentType: string;
}

/** One server. Its tokens are never sent to another. */
export interface Backend extends AccountBackend {
  readonly address: string;
  /** The account's token once signed in, else the device's, which is asked for on first use. */
  token(): Promise<string>;
  /** Drops a token that the server no longer knows, so that the next one is fresh. */
  forgetToken(token: string): Promise<void>;
  health(): Promise<Health>;
  balance(): Promise<Balance>;
  lookUp(request: PhraseInLine): Promise<LookupResponse>;
  translate(request: TranslateRequest): Promise<TranslateResponse>;
  explain(request: ExplainRequest): Promise<Explanation>;
  image(request: ImageRequest): Promise<Download>;
  speak(request: SpeakRequest): Promise<Download>;
  share(request: ShareRequest): Promise<ShareResponse>;
  revokeShare(id: string): Promise<void>;
}
