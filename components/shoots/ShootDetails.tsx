import type { ReactElement } from "react";

import type { Shoot } from "@/domain/records";

import { DeliveryCard } from "../followUp/DeliveryCard";
import { NotesSection } from "../NotesSection";
import { MoneyCard } from "../payments/MoneyCard";
import { EarlierVersionsLink } from "../sync/EarlierVersionsLink";
import { PlanCard } from "./PlanCard";
import { ShootTiles } from "./ShootTiles";
import { StatusButtons } from "./StatusButtons";
import { UnreadNotice } from "./UnreadNotice";
import { WhenAndWhere } from "./WhenAndWhere";

export function ShootDetails({ shoot }: { shoot: Shoot }): ReactElement {
  return (
    <>
      <ShootTiles shoot={shoot} />
      <UnreadNotice shoot={shoot} />
      <WhenAndWhere shoot={shoot} />
      <MoneyCard shoot={shoot} />
      <StatusButtons shoot={shoot} />
      <DeliveryCard shoot={shoot} />
      <PlanCard shoot={shoot} />
      <NotesSection notes={shoot.notes} />
      <EarlierVersionsLink id={shoot.id} />
    </>
  );
}
