import type { ReactElement } from "react";

import { Card } from "./Card";
import { Section } from "./Section";
import { Txt } from "./Txt";

export function NotesSection({ notes }: { notes: string | undefined }): ReactElement | null {
  if (!notes) return null;
  return (
    <Section title="Notes">
      <Card>
        <Txt selectable>{notes}</Txt>
      </Card>
    </Section>
  );
}
