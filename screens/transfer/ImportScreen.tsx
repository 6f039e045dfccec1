import { lazy, type ReactElement, Suspense } from "react";

import { PageFrame } from "@/components/page/PageFrame";
import { TopBar } from "@/components/page/TopBar";
import type { RouteProps } from "@/navigation/routes";

// The readers and their libraries are loaded only when this page is opened.
const ImportFlow = lazy(() => import("@/components/importing/ImportFlow"));

export function ImportScreen({ navigation }: RouteProps<"Import">): ReactElement {
  return (
    <PageFrame header={<TopBar title="Import" closes />}>
      <Suspense>
        <ImportFlow onDone={navigation.goBack} />
      </Suspense>
    </PageFrame>
  );
}
