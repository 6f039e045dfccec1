import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import type { ClientForm } from "@/domain/clients/clientForm";
import { phoneWarning } from "@/domain/clients/phones";
import type { Client } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";

import { Callout } from "../Callout";
import { LinkButton } from "../LinkButton";
import { Row, Stack } from "../Stack";

interface PhoneWarningProps {
  control: Control<ClientForm>;
  clientId: string;
  onMerge(other: Client): void;
}

export function PhoneWarning({
  control,
  clientId,
  onMerge,
}: PhoneWarningProps): ReactElement | null {
  const warning = phoneWarning(useStudio(), useWatch({ control, name: "phone" }), clientId);
  if (!warning) return null;
  return (
    <Stack>
      <Callout tone="caution">{warning.sentence}</Callout>
      <Row>
        <LinkButton icon="git-merge" label="Merge the two" onPress={() => onMerge(warning.other)} />
      </Row>
    </Stack>
  );
}
