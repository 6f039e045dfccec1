import { type ReactNode, useEffect, useState } from "react";

import { WaitingPage } from "@/components/page/WaitingPage";

import type * as Pages from "./pages";

let fetched: typeof Pages | undefined;

export async function fetchPages(): Promise<void> {
  fetched = await import("./pages");
}

export function pages(): typeof Pages {
  if (!fetched) throw new Error("A page is drawn outside OnceFetched.");
  return fetched;
}

/** Waits only if a page is opened before their script has come. */
export function OnceFetched({ children }: { children: ReactNode }): ReactNode {
  const [here, setHere] = useState(() => fetched !== undefined);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    if (!here) fetchPages().then(() => setHere(true), setFailure);
  }, [here]);
  if (failure) throw failure;
  return here ? children : <WaitingPage />;
}
