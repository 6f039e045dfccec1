import type { ReactElement } from "react";

import { IconRow } from "@/components/IconRow";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { RowSection } from "@/components/Section";
import { Caption } from "@/components/Txt";
import { exportCalendar } from "@/store/exportActions";
import { exportSpreadsheet } from "@/store/spreadsheetActions";

export function ExportScreen(): ReactElement {
  return (
    <ScrollPage header={<TopBar title="Export" />}>
      <RowSection title="For a spreadsheet">
        <IconRow
          icon="people"
          title="Clients"
          detail="With your private notes"
          value="CSV"
          onPress={() => exportSpreadsheet("clients")}
        />
        <IconRow
          icon="camera"
          title="Shoots"
          detail="With your private notes"
          value="CSV"
          onPress={() => exportSpreadsheet("shoots")}
        />
        <IconRow
          icon="wallet"
          title="Payments"
          detail="For an accountant"
          value="CSV"
          onPress={() => exportSpreadsheet("payments")}
        />
      </RowSection>
      <RowSection title="For a calendar">
        <IconRow icon="calendar" title="All shoots" value="ICS" onPress={exportCalendar} />
      </RowSection>
      <Caption>These are for other apps. Only a backup holds everything.</Caption>
    </ScrollPage>
  );
}
