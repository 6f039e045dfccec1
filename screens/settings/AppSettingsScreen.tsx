import type { ReactElement } from "react";

import { RowCard } from "@/components/FlatCard";
import { IconRow } from "@/components/IconRow";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { CalendarSettings } from "@/components/phoneCalendar/CalendarSettings";
import { RowSection, Section } from "@/components/Section";
import { Segments } from "@/components/Segments";
import { BookingSettings } from "@/components/settings/BookingSettings";
import { SyncSection } from "@/components/sync/SyncSection";
import { setSetting } from "@/domain/settings";
import { useSetting } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { askAndEraseDevice } from "@/store/dataActions";
import { exportBackup } from "@/store/exportActions";
import { perform } from "@/store/perform";

const APPEARANCES = { system: "System", light: "Light", dark: "Dark" };

export function AppSettingsScreen({ navigation }: RouteProps<"Settings">): ReactElement {
  const appearance = useSetting("appearance");
  return (
    <ScrollPage header={<TopBar title="Settings" />}>
      <Section title="Appearance">
        <Segments
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={(chosen) => perform(() => [setSetting("appearance", chosen)])}
        />
      </Section>
      <BookingSettings />
      <CalendarSettings />
      <SyncSection />
      <RowSection title="Your data">
        <IconRow
          icon="download"
          title="Import"
          detail="Contacts, spreadsheets, calendars, backups"
          onPress={() => navigation.navigate("Import")}
        />
        <IconRow
          icon="archive"
          title="Export backup"
          detail="Everything, in one file"
          onPress={exportBackup}
        />
        <IconRow
          icon="share"
          title="Export for other apps"
          detail="Spreadsheets and calendars"
          onPress={() => navigation.navigate("Export")}
        />
        <IconRow
          icon="arrow-undo"
          title="Recently deleted"
          onPress={() => navigation.navigate("RecentlyDeleted")}
        />
        <IconRow
          icon="document-text"
          title="Error log"
          onPress={() => navigation.navigate("ErrorLog")}
        />
        <IconRow icon="trash" title="Delete all local data" destroys onPress={askAndEraseDevice} />
      </RowSection>
      <RowCard>
        <IconRow
          icon="information-circle"
          title="About"
          detail="Version and privacy"
          onPress={() => navigation.navigate("About")}
        />
      </RowCard>
    </ScrollPage>
  );
}
