import type { ReactElement } from "react";

import type { Shoot } from "@/domain/records";

import { ChecklistSection } from "../checklists/ChecklistSection";
import { ExpenseSection } from "../expenses/ExpenseSection";
import { DeliverySection } from "../followUp/DeliverySection";
import { NotesSection } from "../NotesSection";
import { PaymentSection } from "../payments/PaymentSection";
import { LightSection } from "../places/LightSection";
import { EarlierVersionsLink } from "../sync/EarlierVersionsLink";
import { LinkedEntries } from "../workspace/LinkedEntries";
import { ShootActions } from "./ShootActions";
import { WhenAndWhere } from "./WhenAndWhere";

interface ShootDetailsProps {
  shoot: Shoot;
  onDeleted?(): void;
}

export function ShootDetails({ shoot, onDeleted }: ShootDetailsProps): ReactElement {
  return (
    <>
      <WhenAndWhere shoot={shoot} />
      <PaymentSection shoot={shoot} />
      <DeliverySection shoot={shoot} />
      <ExpenseSection shoot={shoot} />
      <ChecklistSection shootId={shoot.id} />
      <NotesSection notes={shoot.notes} />
      <LightSection booking={shoot} />
      <LinkedEntries shootId={shoot.id} />
      <EarlierVersionsLink id={shoot.id} />
      <ShootActions shoot={shoot} onDeleted={onDeleted} />
    </>
  );
}
