import { type ReactElement, useState } from "react";

import { dialLink, mailLink } from "@/domain/clients/contactLinks";
import type { Shoot } from "@/domain/records";
import { destinationAt, progressOfShoot } from "@/domain/runSheets/progress";
import { useNow } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";
import { directionsOpener, opener } from "@/store/handOver";

import { ActionTiles } from "../ActionTiles";
import { ShareSheet } from "./ShareSheet";

export function ShootTiles({ shoot }: { shoot: Shoot }): ReactElement {
  const studio = useStudio();
  const [sharing, setSharing] = useState(false);
  const { phone, email } = studio.client.get(shoot.clientId) ?? {};
  const write = opener(dialLink("sms", phone) ?? (email && mailLink(email)));
  const nextPlace = progressOfShoot(studio, shoot, useNow())?.place;
  return (
    <>
      <ActionTiles
        tiles={[
          { label: "Call", icon: "call", onPress: opener(dialLink("tel", phone)) },
          { label: "Message", icon: "chatbubble", onPress: write },
          {
            label: "Directions",
            icon: "navigate",
            onPress: directionsOpener(destinationAt(shoot, nextPlace)),
          },
          { label: "Share", icon: "share", onPress: () => setSharing(true) },
        ]}
      />
      {sharing && <ShareSheet shoot={shoot} onClose={() => setSharing(false)} />}
    </>
  );
}
