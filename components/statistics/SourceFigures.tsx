import type { ReactElement } from "react";

import { total } from "@/domain/money";
import type { Period } from "@/domain/statistics/period";
import { bookedOf, sharesBySource } from "@/domain/statistics/sources";
import { useStudio } from "@/hooks/usePlanner";

import { RowSection } from "../Section";
import { ShareRow } from "./Breakdown";

export function SourceFigures({ period }: { period: Period }): ReactElement {
  const shares = sharesBySource(useStudio(), period);
  const whole = total(shares, ({ sum }) => sum);
  return (
    <RowSection title="Enquiries received, by source">
      {shares.map((share) => (
        <ShareRow
          key={share.name}
          name={share.name}
          detail={bookedOf(share)}
          sum={share.sum}
          whole={whole}
        />
      ))}
      {shares.length > 1 && <ShareRow name="In all" detail={bookedOf(...shares)} sum={whole} />}
    </RowSection>
  );
}
