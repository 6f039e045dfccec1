import type { ReactElement } from "react";

import { minutesRule, readMinutes } from "@/domain/inputRules";
import { currencyRule, setSetting } from "@/domain/settings";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useSetting } from "@/hooks/usePlanner";

import { IconRow } from "../IconRow";
import { RowSection } from "../Section";
import { SheetRow } from "../SheetRow";
import { HomeSheet } from "./HomeSheet";
import { SettingRow } from "./SettingRow";

export function BookingSettings(): ReactElement {
  const navigation = useAppNavigation();
  const { currency } = useFormats();
  const travelMinutes = useSetting("defaultTravelMinutes");
  const home = useSetting("home");
  return (
    <RowSection title="Bookings">
      <SettingRow
        icon="cash"
        title="Currency symbol"
        explanation="Amounts are not converted."
        shown={currency}
        text={currency}
        rule={currencyRule}
        input={{ autoCapitalize: "none", autoCorrect: false }}
        toChange={(symbol) => setSetting("currency", symbol)}
      />
      <SettingRow
        icon="car"
        title="Default travel minutes"
        explanation="New shoots start with this."
        shown={`${travelMinutes} min`}
        text={String(travelMinutes || "")}
        rule={minutesRule}
        input={{ inputMode: "numeric", placeholder: "0" }}
        toChange={(text) => setSetting("defaultTravelMinutes", readMinutes(text) ?? 0)}
      />
      <SheetRow
        icon="sunny"
        title="Home place"
        detail="For sunrise and golden hour"
        value={home && (home.name ?? "Set")}
        renderSheet={(close) => <HomeSheet onClose={close} />}
      />
      <IconRow
        icon="storefront"
        title="Studio details"
        detail="Your name, how to pay and tax"
        onPress={() => navigation.navigate("StudioDetails")}
      />
    </RowSection>
  );
}
