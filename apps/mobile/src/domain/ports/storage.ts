/** Small JSON values by key. */
export interface KeyValues {
  read<Value>(key: string): Promise<Value | null>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

/** The phone's keychain. */
export interface Secrets {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Watchable<Value> {
  get(): Value;
  /** Gives the function that ends this. */
  subscribe(listener: () => void): () => void;
}

/** A value that is kept across launches and read without waiting. */
export interface Kept<Value> extends Watchable<Value> {
  update(changes: Partial<Value>): Promise<void>;
}
