import type { ReactElement } from "react";

import { IconRow } from "@/components/IconRow";
import { LinkButton } from "@/components/LinkButton";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TabHeader } from "@/components/page/TabHeader";
import { RowSection } from "@/components/Section";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollPage
      header={
        <TabHeader title="More">
          <LinkButton
            tight
            icon="add-circle"
            label="Add expense"
            onPress={() => navigation.navigate("NewExpense")}
          />
        </TabHeader>
      }
    >
      <RowSection title="Plan">
        <IconRow
          icon="checkbox"
          title="Checklists"
          detail="What to pack and prepare"
          onPress={() => navigation.navigate("Checklists")}
        />
        <IconRow
          icon="document-text"
          title="Workspace"
          detail="Notes and reminders"
          onPress={() => navigation.navigate("Workspace")}
        />
        <IconRow
          icon="people"
          title="Mini-session days"
          detail="Short slots that each family books"
          onPress={() => navigation.navigate("MiniDays")}
        />
      </RowSection>
      <RowSection title="Studio">
        <IconRow
          icon="pricetags"
          title="Price list"
          detail="Shoot types and packages"
          onPress={() => navigation.navigate("PriceList")}
        />
        <IconRow
          icon="images"
          title="Editing queue"
          detail="Pictures to deliver, by deadline"
          onPress={() => navigation.navigate("EditingQueue")}
        />
        <IconRow
          icon="stats-chart"
          title="Statistics"
          detail="Bookings, cash and expenses"
          onPress={() => navigation.navigate("Statistics")}
        />
        <IconRow
          icon="settings"
          title="Settings"
          detail="Appearance, sync and your data"
          onPress={() => navigation.navigate("Settings")}
        />
      </RowSection>
    </ScrollPage>
  );
}
