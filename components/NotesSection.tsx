import type { ReactElement } from "react";

import { FlatCard } from "./FlatCard";
import { Section } from "./Section";
import { Txt } from "./Txt";

export function NotesSection({ notes }: { notes: string | undefined }): ReactElement | null {
  if (!notes) return null;
  return (
    <Section title="Notes">
      <FlatCard>
        <Txt selectable>{notes}</Txt>
      </FlatCard>
    </Section>
  );
}
