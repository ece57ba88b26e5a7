/** AES-256-GCM under one key. A sealed text is base64, and opens only under the same label. */
export interface Seal {
  close(text: string, label: string): Promise<string>;
  open(sealed: string, label: string): Promise<string>;
}

export interface Cipher {
  randomBytes(count: number): Promise<Uint8Array>;
  /** In lower-case hex. */
  sha256(text: string): Promise<string>;
  sealWith(hexKey: string): Promise<Seal>;
}
