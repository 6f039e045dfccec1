import type { ReactElement } from "react";

import type { Shoot } from "@/domain/records";

import { PostponedRow } from "../enquiries/PostponedRow";
import { DeliveryCard } from "../followUp/DeliveryCard";
import { MessageOffer } from "../messages/MessageOffer";
import { NotesSection } from "../NotesSection";
import { MoneyCard } from "../payments/MoneyCard";
import { EarlierVersionsLink } from "../sync/EarlierVersionsLink";
import { PlanCard } from "./PlanCard";
import { ShootTiles } from "./ShootTiles";
import { StatusButtons } from "./StatusButtons";
import { UnreadNotice } from "./UnreadNotice";
import { WhenAndWhere } from "./WhenAndWhere";

export function ShootDetails({ shoot }: { shoot: Shoot }): ReactElement {
  // It stands beside what was just done, which for a delivery is far down the page.
  const offer = <MessageOffer key={shoot.id} shoots={[shoot]} />;
  const isCompleted = shoot.status === "completed";
  return (
    <>
      <ShootTiles shoot={shoot} />
      {!isCompleted && offer}
      <PostponedRow shoot={shoot} />
      <UnreadNotice shoot={shoot} />
      <WhenAndWhere shoot={shoot} />
      <MoneyCard shoot={shoot} />
      <StatusButtons shoot={shoot} />
      <DeliveryCard shoot={shoot} />
      {isCompleted && offer}
      <PlanCard shoot={shoot} />
      <NotesSection notes={shoot.notes} />
      <EarlierVersionsLink id={shoot.id} />
    </>
  );
}
