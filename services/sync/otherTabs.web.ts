import type { Queue } from "@/utils/queue";

/** One job at a time, across all of the browser's tabs. */
export const exclusively: Queue = (job) => navigator.locks.request("shutterday-sync", job);

export function watchSmallStorage(onChange: () => void): void {
  window.addEventListener("storage", onChange);
}
