import type { ReactElement } from "react";

import type { Shoot } from "@/domain/records";

import { NotesSection } from "../NotesSection";
import { PaymentSection } from "../payments/PaymentSection";
import { ShootActions } from "./ShootActions";
import { ShootHeading } from "./ShootHeading";
import { WhenAndWhere } from "./WhenAndWhere";

interface ShootDetailsProps {
  shoot: Shoot;
  onDeleted?(): void;
}

export function ShootDetails({ shoot, onDeleted }: ShootDetailsProps): ReactElement {
  return (
    <>
      <ShootHeading shoot={shoot} />
      <WhenAndWhere shoot={shoot} />
      <PaymentSection shoot={shoot} />
      <NotesSection notes={shoot.notes} />
      <ShootActions shoot={shoot} onDeleted={onDeleted} />
    </>
  );
}
