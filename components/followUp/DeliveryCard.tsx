import type { ReactElement } from "react";

import { webLink } from "@/domain/clients/contactLinks";
import { deadlineInWords, deadlineOf } from "@/domain/followUp/delivery";
import type { Shoot } from "@/domain/records";
import { useSurroundings } from "@/hooks/useSurroundings";
import { opener } from "@/store/handOver";
import { excerpt } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { SheetRow } from "../SheetRow";
import { DeliverySheet } from "./DeliverySheet";

export function DeliveryCard({ shoot }: { shoot: Shoot }): ReactElement | null {
  const { studio, formats, today } = useSurroundings();
  if (shoot.status !== "completed") return null;
  const { deliveredOn, galleryUrl } = shoot;
  const deadline = deadlineOf(studio, shoot);
  return (
    <RowCard>
      <SheetRow
        icon={deliveredOn ? "checkmark-done" : "images"}
        title={deliveredOn ? "Delivered" : "Mark delivered"}
        detail={
          deliveredOn
            ? formats.shortDay(deliveredOn)
            : deadline && deadlineInWords(deadline, today, formats)
        }
        renderSheet={(close) => <DeliverySheet shoot={shoot} onClose={close} />}
      />
      {galleryUrl ? (
        <IconRow
          icon="link"
          title="Gallery"
          detail={excerpt(galleryUrl)}
          onPress={opener(webLink(galleryUrl))}
        />
      ) : null}
    </RowCard>
  );
}
