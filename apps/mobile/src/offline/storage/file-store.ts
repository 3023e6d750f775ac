/** Named pieces of text: files on a phone, IndexedDB on the web. */
export interface FileStore {
  read(name: string): Promise<string | null>;
  /** Replaces the whole file or, when it throws, nothing. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  list(prefix: string): Promise<string[]>;
  /** Tells of changes made by another browser tab. */
  watch?(listener: (name: string) => void): () => void;
}
