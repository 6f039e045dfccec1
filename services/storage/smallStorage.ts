/** Text by key, in async-storage's terms. It holds the settings and small flags, or the token. */
export interface SmallStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
