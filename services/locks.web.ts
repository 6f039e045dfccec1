import type { Locks } from "@/utils/locks";

const PREFIX = "shutterday-lock ";
const CHANNEL = "shutterday-locks";

const everyTab = new BroadcastChannel(CHANNEL);
const awaited = new Set<string>();

/** A tab that is killed tells nobody, so the only way to learn of it is to queue for its lock. */
async function tellOnceFree(lockName: string): Promise<void> {
  if (awaited.has(lockName)) return;
  awaited.add(lockName);
  await navigator.locks.request(lockName, { mode: "shared" }, () => awaited.delete(lockName));
  everyTab.postMessage(lockName);
}

export const locks: Locks = {
  take: (name) =>
    new Promise((resolve, reject) => {
      function hold(lock: Lock | null): Promise<void> | void {
        if (!lock) return resolve(undefined);
        everyTab.postMessage(lock.name);
        return new Promise((release) => resolve(release));
      }
      navigator.locks.request(PREFIX + name, { ifAvailable: true }, hold).catch(reject);
    }),
  async held() {
    const { held = [] } = await navigator.locks.query();
    const lockNames = held.flatMap(({ name, mode }) =>
      mode === "exclusive" && name?.startsWith(PREFIX) ? name : [],
    );
    for (const lockName of lockNames) void tellOnceFree(lockName);
    return lockNames.map((lockName) => lockName.slice(PREFIX.length));
  },
  // A channel of its own, since none hears what it posts itself.
  watch: (onChange) => new BroadcastChannel(CHANNEL).addEventListener("message", onChange),
};
