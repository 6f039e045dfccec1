import type { ReactElement } from "react";

import { RowCard } from "@/components/FlatCard";
import { IconRow } from "@/components/IconRow";
import { LinkButton } from "@/components/LinkButton";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TabHeader } from "@/components/page/TabHeader";
import { PageTiles } from "@/components/PageTiles";
import { Section } from "@/components/Section";
import { hasInvoices } from "@/domain/invoices/invoiceList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const invoices = {
    icon: "receipt",
    label: "Invoices",
    onPress: () => navigation.navigate("Invoices"),
  } as const;
  const studio = useStudio();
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
      <RowCard>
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
      </RowCard>
      <Section title="Studio">
        <PageTiles
          tiles={[
            {
              icon: "mail-unread",
              label: "Enquiries",
              onPress: () => navigation.navigate("Enquiries"),
            },
            ...(hasInvoices(studio) ? [invoices] : []),
            {
              icon: "pricetags",
              label: "Price list",
              onPress: () => navigation.navigate("PriceList"),
            },
            {
              icon: "chatbubbles",
              label: "Messages",
              onPress: () => navigation.navigate("Messages"),
            },
            {
              icon: "people",
              label: "Mini-session days",
              onPress: () => navigation.navigate("MiniDays"),
            },
            {
              icon: "images",
              label: "Editing queue",
              onPress: () => navigation.navigate("EditingQueue"),
            },
          ]}
        />
      </Section>
    </ScrollPage>
  );
}
