import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { space } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/useBottomClearance";

import { columnStyle, PageFrame, type PageProps } from "./PageFrame";
import { PullToSync } from "./PullToSync";

export function ScrollPage({ header, children }: PageProps): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <PageFrame header={header}>
      <ScrollView
        refreshControl={<PullToSync />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, { gap: space.snug, paddingBottom }]}
      >
        {children}
      </ScrollView>
    </PageFrame>
  );
}
