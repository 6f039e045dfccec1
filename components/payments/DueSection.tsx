import { type ReactElement, useState } from "react";

import { shownStatusOf } from "@/domain/enquiries/postponed";
import { toHundredths } from "@/domain/money";
import { type Part, partsOf, standingOf } from "@/domain/payments/due";
import { partInWords } from "@/domain/payments/dueInWords";
import { leftToPlan } from "@/domain/payments/instalments";
import type { Extra, Instalment, Shoot } from "@/domain/records";
import { todayFor } from "@/domain/shoots/running";
import { isActive } from "@/domain/shoots/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useSurroundings } from "@/hooks/useSurroundings";
import { dotted } from "@/utils/text";

import { Callout } from "../Callout";
import { RowCard } from "../FlatCard";
import { NudgeButton } from "../followUp/NudgeButton";
import { LinkButton } from "../LinkButton";
import { Section } from "../Section";
import { AmountRow } from "./AmountRow";
import { DepositSheet } from "./DepositSheet";
import { ExtraSheet } from "./ExtraSheet";
import { InstalmentSheet } from "./InstalmentSheet";
import { LinksUnderCard } from "./LinksUnderCard";

type Editing =
  | { what: "deposit"; part: Part }
  | { what: "instalment"; opened?: Instalment }
  | { what: "extra"; opened?: Extra };

interface DueSectionProps {
  shoot: Shoot;
  onOpenTerms(): void;
}

/** A shoot's payment plan. */
export function DueSection({ shoot, onOpenTerms }: DueSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const around = useSurroundings();
  const { studio, formats } = around;
  const now = useNow();
  const [editing, setEditing] = useState<Editing>();
  const close = (): void => setEditing(undefined);
  const { instalments = [] } = shoot;
  const parts = partsOf(studio, shoot);
  if (parts.length === 0) return null;
  if (!isActive(shoot))
    return (
      <Callout tone="neutral">{`Nothing is due, as the shoot is ${shownStatusOf(studio, shoot)}.`}</Callout>
    );
  const isAnyDue = standingOf(studio, shoot, now).dueByNow > 0;
  const canPlan = leftToPlan(studio, shoot) > 0;

  function open(part: Part): void {
    const { what, id, invoiceId } = part;
    if (invoiceId) navigation.navigate("Invoice", { id: invoiceId });
    else if (what === "balance") onOpenTerms();
    else if (what === "deposit") setEditing({ what, part });
    else if (what === "extra") setEditing({ what, opened: studio.extra.get(id) });
    else setEditing({ what, opened: instalments.find((each) => each.id === id) });
  }

  function partRow(part: Part): ReactElement {
    const isLate = isAnyDue && part.dueOn < todayFor(shoot, now);
    const unpaidTone = isLate ? "bad" : undefined;
    return (
      <AmountRow
        key={part.id}
        title={part.title}
        detail={partInWords(part, isLate, around)}
        figure={part.unpaid > 0 ? formats.money(part.unpaid) : "Paid"}
        tone={part.unpaid > 0 ? unpaidTone : "good"}
        onPress={() => open(part)}
      />
    );
  }

  return (
    <Section title="Due">
      <RowCard>
        {parts.map(partRow)}
        {instalments
          .filter(({ id }) => !parts.some((part) => part.id === id || part.invoiceId))
          .map((opened) => (
            <AmountRow
              key={opened.id}
              title="Instalment"
              detail={dotted(
                formats.shortDay(opened.dueOn),
                formats.money(toHundredths(opened.amount)),
              )}
              figure="Not needed"
              tone="neutral"
              onPress={() => setEditing({ what: "instalment", opened })}
            />
          ))}
      </RowCard>
      {(canPlan || isAnyDue) && (
        <LinksUnderCard>
          {canPlan && (
            <LinkButton
              icon="add-circle"
              label="Add instalment"
              onPress={() => setEditing({ what: "instalment" })}
            />
          )}
          {isAnyDue && <NudgeButton shoot={shoot} />}
        </LinksUnderCard>
      )}
      {editing?.what === "deposit" && (
        <DepositSheet shoot={shoot} deposit={editing.part} onClose={close} />
      )}
      {editing?.what === "instalment" && (
        <InstalmentSheet task={{ shoot, opened: editing.opened }} onClose={close} />
      )}
      {editing?.what === "extra" && (
        <ExtraSheet task={{ shoot, opened: editing.opened }} onClose={close} />
      )}
    </Section>
  );
}
