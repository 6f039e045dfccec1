import { createStore, type StoreApi } from "zustand/vanilla";

import type { Draft } from "@/domain/drafts/draft";
import { sortedBy } from "@/utils/collections";
import { sameJson } from "@/utils/json";
import { createQueue } from "@/utils/queue";

import type { Planner } from "../createPlanner";
import { createDraftWriter, type DraftServices, type DraftWriter } from "./createDraftWriter";
import { readDrafts, removeDraft } from "./storedDrafts";

export interface Drafts {
  /** Those that no editor has open, in any browser tab. The newest comes first. */
  state: StoreApi<{ lost: Draft[] }>;
  refresh(): Promise<void>;
  newWriter(): DraftWriter;
  /** Leaves alone a draft that has been opened elsewhere meanwhile. */
  discard(id: string): Promise<void>;
}

export function createDrafts(planner: Planner, services: DraftServices): Drafts {
  const { storage, locks, onError } = services;
  const state: Drafts["state"] = createStore(() => ({ lost: [] as Draft[] }));
  const inTurn = createQueue();

  async function load(): Promise<void> {
    const open = await locks.held();
    const stored = await storage.transact((transaction) => readDrafts(transaction, open));
    const lost = sortedBy(stored, ({ writtenAt }) => -writtenAt);
    if (!sameJson(lost, state.getState().lost)) state.setState({ lost });
  }

  // What can't be read now stays stored, and is offered once it can.
  const refresh = (): Promise<void> => inTurn(load).catch((error: unknown) => onError?.(error));

  locks.watch(refresh);
  // Emptying the device takes its drafts along.
  planner.state.subscribe(({ studio }, earlier) => {
    if (studio !== earlier.studio && state.getState().lost.length > 0) void refresh();
  });

  return {
    state,
    refresh,
    newWriter: () => createDraftWriter(planner, services),
    async discard(id) {
      const release = await locks.take(id);
      if (release) await storage.transact((writing) => removeDraft(writing, id)).finally(release);
      await refresh();
    },
  };
}
