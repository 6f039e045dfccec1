export type Release = () => void;

/** Named locks, which end with the app or the browser tab that holds them. */
export interface Locks {
  /** Undefined if it is held already. */
  take(name: string): Promise<Release | undefined>;
  held(): Promise<string[]>;
  /** Calls back when `held` would give another answer than it last did. */
  watch(onChange: () => void): void;
}

export function createLocalLocks(): Locks {
  const names = new Set<string>();
  const watchers: (() => void)[] = [];
  const tell = (): void => watchers.forEach((onChange) => onChange());
  return {
    async take(name) {
      if (names.has(name)) return undefined;
      names.add(name);
      tell();
      return () => {
        names.delete(name);
        tell();
      };
    },
    held: async () => [...names],
    watch: (onChange) => void watchers.push(onChange),
  };
}
