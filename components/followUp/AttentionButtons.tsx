import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { type AttentionItem, isAboutMoney, putOff, recordOf } from "@/domain/followUp/attention";
import { acceptOverlaps } from "@/domain/shoots/overlaps";
import { useSurroundings } from "@/hooks/useSurroundings";
import { perform } from "@/store/perform";
import { spoken } from "@/utils/text";

import { RoundButton } from "../RoundButton";
import { NudgeButton } from "./NudgeButton";
import { PutOffButton } from "./PutOffButton";

export function AttentionButtons({ item }: { item: AttentionItem }): ReactElement {
  const { studio, today } = useSurroundings();
  const record = recordOf(item);
  const name = clientNameOf(studio, record);
  if (item.returnsOn) {
    return (
      <RoundButton
        label={spoken("Bring back", name)}
        icon="arrow-undo"
        color="quiet"
        onPress={() => perform(putOff(item, today), "Back on Today")}
      />
    );
  }
  return (
    <>
      {isAboutMoney(item) && <NudgeButton shoot={item.shoot} />}
      {item.about === "clash" && record.kind === "shoot" && (
        <RoundButton
          label={spoken("Keep both", name)}
          icon="checkmark"
          color="link"
          onPress={() => perform(acceptOverlaps(record), "Both are kept")}
        />
      )}
      <PutOffButton
        subject={name}
        label={record.kind === "enquiry" ? "Later" : undefined}
        onChoose={(until, confirmation) => perform(putOff(item, until), confirmation)}
      />
    </>
  );
}
