import { type ReactElement, useState } from "react";

import { dialLink } from "@/domain/clients/contactLinks";
import type { Shoot } from "@/domain/records";
import { destinationAt, progressOfShoot } from "@/domain/runSheets/progress";
import { useNow } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";
import { directionsOpener, opener } from "@/store/handOver";

import { ActionTiles } from "../ActionTiles";
import { ShootMessageSheet } from "../messages/ShootMessageSheet";
import { ShareSheet } from "./ShareSheet";

export function ShootTiles({ shoot }: { shoot: Shoot }): ReactElement {
  const studio = useStudio();
  const [sharing, setSharing] = useState(false);
  const [writing, setWriting] = useState(false);
  const phone = studio.client.get(shoot.clientId)?.phone;
  const nextPlace = progressOfShoot(studio, shoot, useNow())?.place;
  return (
    <>
      <ActionTiles
        tiles={[
          { label: "Call", icon: "call", onPress: opener(dialLink("tel", phone)) },
          { label: "Message", icon: "chatbubble", onPress: () => setWriting(true) },
          {
            label: "Directions",
            icon: "navigate",
            onPress: directionsOpener(destinationAt(shoot, nextPlace)),
          },
          { label: "Share", icon: "share", onPress: () => setSharing(true) },
        ]}
      />
      {writing && <ShootMessageSheet shoot={shoot} onClose={() => setWriting(false)} />}
      {sharing && <ShareSheet shoot={shoot} onClose={() => setSharing(false)} />}
    </>
  );
}
