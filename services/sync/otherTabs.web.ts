import type { Queue } from "@/utils/queue";

/** One job at a time, across all of the browser's tabs. */
export const queueAcrossTabs =
  (name: string): Queue =>
  (job) =>
    navigator.locks.request(`shutterday-${name}`, job);

export function watchSmallStorage(onChange: () => void): void {
  window.addEventListener("storage", onChange);
}
