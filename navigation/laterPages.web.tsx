import type { ReactElement, ReactNode } from "react";

import { PartsScript } from "@/components/laterParts.web";
import { WaitingPage } from "@/components/page/WaitingPage";
import { Stack } from "@/components/Stack";
import { useFetched } from "@/hooks/useFetched";

import type * as Pages from "./pages";

let fetched: typeof Pages | undefined;

export async function fetchPages(): Promise<typeof Pages> {
  fetched = await import("./pages");
  return fetched;
}

const script = { fetched: () => fetched, fetch: fetchPages };

export function pages(): typeof Pages {
  if (!fetched) throw new Error("A page is drawn outside OnceFetched.");
  return fetched;
}

/** Waits only if a page is opened before their script has come. */
export function OnceFetched({ children }: { children: ReactNode }): ReactNode {
  return useFetched(script) ? children : <WaitingPage />;
}

/** A browser's gestures need no root view, only the script that brings them. */
export function GestureRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <PartsScript value={script}>
      <Stack fill>{children}</Stack>
    </PartsScript>
  );
}
