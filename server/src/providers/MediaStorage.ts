/** Keys are relative paths that the server generates, such as `label/7f3a/label.pdf`. */
export interface MediaStorage {
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer | undefined>;
  /** Deletes every file whose key starts with `prefix/`, if there is any. */
  deleteDirectory(prefix: string): Promise<void>;
}
