/** A file in the cache folder, waiting to be shared. */
export interface OutgoingFile {
  readonly name: string;
  /** Text is written as UTF-8. */
  append(data: string | Uint8Array): Promise<void>;
  remove(): Promise<void>;
}

/** A file that the user chose in the system's picker. */
export interface PickedFile {
  readonly name: string;
  readonly sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface Files {
  /** Starts an empty file, replacing any of that name. */
  create(name: string): Promise<OutgoingFile>;
  /** Opens the share sheet; false when the user closed it without sharing. */
  share(files: OutgoingFile[]): Promise<boolean>;
  /** Removes every outgoing file, and every copy of a picked one. */
  clearCache(): Promise<void>;
  /** Empty when the user cancels. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  readFont(name: 'Inter-Regular' | 'Inter-Bold'): Promise<Uint8Array>;
}
