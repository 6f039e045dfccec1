import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SERVER_URL } from "@/constants/server";
import { space } from "@/constants/theme";
import { type WelcomeOffer, welcomeOffers } from "@/domain/today/welcome";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePlanner, useStudio } from "@/hooks/usePlanner";
import { useFlag } from "@/hooks/useSync";
import { inBackground, orToast } from "@/store/errors";
import { planner } from "@/store/planner";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { RoundButton } from "../RoundButton";
import { Row } from "../Stack";
import { Txt } from "../Txt";

const ROWS = {
  import: {
    icon: "download",
    title: "Bring your work along",
    detail: "A spreadsheet, diary or contacts",
  },
  prices: {
    icon: "pricetags",
    title: "Set what you charge",
    detail: "Then one tap fills in a job",
  },
  signIn: { icon: "cloud", title: "Connect your devices", detail: "Optional, with no password" },
} as const;

const PAGES = { import: "Import", prices: "PriceList", signIn: "SignIn" } as const;

const dismiss = (): Promise<void> =>
  orToast("save", () => planner.flags.set({ welcome: "dismissed" }));

export function WelcomeCard(): ReactElement | null {
  const navigation = useAppNavigation();
  // The launch cache holds so little that any studio would look new.
  const isWhole = usePlanner(({ phase }) => phase === "open");
  const [syncEnabled, lastSyncAt] = [useFlag("syncEnabled"), useFlag("lastSyncAt")];
  const awaitsFirstSync = syncEnabled && !lastSyncAt;
  const offers = welcomeOffers(useStudio(), useFlag("welcome"), Boolean(SERVER_URL) && !lastSyncAt);
  if (!isWhole || awaitsFirstSync || offers.length === 0) return null;

  function takeUp(offer: WelcomeOffer): void {
    inBackground(planner.flags.set({ welcome: "begun" }));
    navigation.navigate(PAGES[offer]);
  }

  return (
    <RowCard>
      <Row style={styles.heading}>
        <Txt fill role="heading" aria-level={2} variant="sectionLabel" color="quiet">
          Make it yours
        </Txt>
        <RoundButton icon="close" color="quiet" label="Put these tips away" onPress={dismiss} />
      </Row>
      {offers.map((offer) => (
        <IconRow key={offer} {...ROWS[offer]} onPress={() => takeUp(offer)} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ heading: { paddingLeft: space.md, paddingRight: space.xs } });
