import { createIndexedDbStorage } from "./indexedDbStorage";

// Without this a browser may clear the records when the disk runs low.
void navigator.storage?.persist();

export const deviceStorage = createIndexedDbStorage(
  "shutterday",
  new BroadcastChannel("shutterday"),
);
