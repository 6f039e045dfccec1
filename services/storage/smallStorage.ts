/** The part of async-storage that is used. It holds the settings and small flags. */
export interface SmallStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
