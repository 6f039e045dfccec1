import type { ReactElement } from "react";

import { ImportFlow } from "@/components/importing/ImportFlow";
import { PageFrame } from "@/components/page/PageFrame";
import { TopBar } from "@/components/page/TopBar";
import type { RouteProps } from "@/navigation/routes";

export function ImportScreen({ navigation }: RouteProps<"Import">): ReactElement {
  return (
    <PageFrame header={<TopBar title="Import" closes />}>
      <ImportFlow onDone={navigation.goBack} />
    </PageFrame>
  );
}
