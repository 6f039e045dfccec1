import { type RouteProp, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import type { Draft } from "@/domain/drafts/draft";
import { drafts } from "@/store/drafts/drafts";

/** Any editor's route. Its parameter `draft` names a lost draft to continue. */
export type EditorRoute = RouteProp<Record<string, Draft["params"] | undefined>>;

export function useLostDrafts(): Draft[] {
  useEffect(() => void drafts.refresh(), []);
  return useStore(drafts.state, ({ lost }) => lost);
}

/** Those that were typed on this screen, for this record. */
export function useDraftsLostHere(): Draft[] {
  const route = useRoute<EditorRoute>();
  return useLostDrafts().filter(
    ({ screen, params }) => screen === route.name && params.id === route.params?.id,
  );
}
