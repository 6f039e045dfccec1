import type { ReactElement, ReactNode } from "react";

import type { Import } from "@/hooks/useImport";

import { Callout } from "../Callout";
import { FlatCard } from "../FlatCard";
import { LinkButton } from "../LinkButton";
import { Meter } from "../Meter";
import { PillButton } from "../PillButton";
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

interface PreviewIntroProps {
  flow: Import;
  fileName: string;
  headline: string;
  facts: (string | false)[];
  /** Why the import can't start, if it can't. Empty where the headline says it already. */
  obstacle: string | undefined;
  onImport(): Promise<void>;
  /** What the user can decide. */
  children: ReactNode;
}

export function PreviewIntro({
  flow,
  fileName,
  headline,
  facts,
  obstacle,
  onImport,
  children,
}: PreviewIntroProps): ReactElement {
  if (flow.progress !== undefined) {
    return (
      <FlatCard>
        <Stack gap="snug">
          <Txt variant="subheading">{`Importing… ${Math.round(flow.progress * 100)}%`}</Txt>
          <Meter part={flow.progress} whole={1} />
        </Stack>
      </FlatCard>
    );
  }
  return (
    <>
      <Row>
        <Caption fill numberOfLines={2}>
          {fileName}
        </Caption>
        <LinkButton tight label="Choose file" onPress={flow.choose} />
      </Row>
      <FlatCard role="group" aria-label="Preview">
        <Stack gap="xs">
          <Txt variant="subheading">{headline}</Txt>
          {facts.map((fact) => (fact ? <Caption key={fact}>{fact}</Caption> : null))}
        </Stack>
      </FlatCard>
      {children}
      {flow.problem ? <Callout tone="bad">{flow.problem}</Callout> : null}
      <PillButton main label="Import" disabled={obstacle !== undefined} onPress={onImport} />
      {obstacle ? <Caption centered>{obstacle}</Caption> : null}
    </>
  );
}
