export interface IncomingFile {
  size: number;
  /** Gives fewer bytes at the file's end. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface OutgoingFile {
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Opens the share sheet, or starts a download. */
  handOver(): Promise<void>;
}

/** Files that the user chooses or is given. Neither kind is ever whole in memory. */
export interface UserFiles {
  /** Null if the user cancels. */
  choose(): Promise<IncomingFile | null>;
  create(name: string, mimeType: string): OutgoingFile;
  /** Removes the app's temporary copies, such as the last export that the share sheet was given. */
  discardCopies(): void;
}
