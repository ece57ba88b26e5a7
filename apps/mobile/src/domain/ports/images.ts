/** A picture that is ready to be drawn. */
export interface ShownImage {
  uri: string;
  /** Called once it is off the screen. */
  release(): void;
}

/** Scene images, by file name. Reading one that is not there gives null. */
export interface Images {
  write(files: { name: string; bytes: Uint8Array }[]): Promise<void>;
  read(names: string[]): Promise<(Uint8Array | null)[]>;
  show(name: string): Promise<ShownImage | null>;
  remove(names: string[]): Promise<void>;
  names(): Promise<string[]>;
  eraseAll(): Promise<void>;
}
