import type { ReactElement } from "react";

import { IconRow } from "@/components/IconRow";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { RowSection, Section } from "@/components/Section";
import { Segments } from "@/components/Segments";
import { BookingSettings } from "@/components/settings/BookingSettings";
import { SyncSection } from "@/components/sync/SyncSection";
import { setSetting } from "@/domain/settings";
import { useSetting } from "@/hooks/usePlanner";
import { askAndEraseDevice, exportBackup } from "@/store/dataActions";
import { perform } from "@/store/perform";

const APPEARANCES = { system: "System", light: "Light", dark: "Dark" };

export function SettingsScreen(): ReactElement {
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
      <SyncSection />
      <RowSection title="Your data">
        <IconRow
          icon="archive"
          title="Export backup"
          detail="Everything, in one file"
          onPress={exportBackup}
        />
        <IconRow icon="trash" title="Delete all local data" destroys onPress={askAndEraseDevice} />
      </RowSection>
    </ScrollPage>
  );
}
