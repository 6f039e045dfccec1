import type { ReactElement } from "react";

import { ErrorLogView } from "@/components/app/ErrorLogView";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";

export function ErrorLogScreen(): ReactElement {
  return (
    <ScrollPage header={<TopBar title="Error log" />}>
      <ErrorLogView />
    </ScrollPage>
  );
}
