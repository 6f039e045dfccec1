import type { ReactElement } from "react";

import type { Shoot } from "@/domain/records";
import { useShootFacts } from "@/hooks/useShootFacts";

import { ForClientHeading } from "../clients/ForClientHeading";
import { StatusTags } from "./StatusTags";

export function ShootHeading({ shoot }: { shoot: Shoot }): ReactElement {
  const { status, balance } = useShootFacts(shoot);
  return (
    <ForClientHeading clientId={shoot.clientId}>
      <StatusTags status={status} payment={balance.status} />
    </ForClientHeading>
  );
}
