import type { ReactElement } from "react";
import { type FieldValues, useWatch } from "react-hook-form";

import { phoneWarning } from "@/domain/clients/phones";
import type { Client } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";

import { Callout } from "../Callout";
import type { FieldProps } from "../form/Labelled";
import { Row, Stack } from "../Stack";

interface PhoneWarningProps<Form extends FieldValues> extends Omit<FieldProps<Form>, "label"> {
  clientId: string;
  /** A button for when the two are one person. */
  renderRemedy(other: Client): ReactElement;
}

export function PhoneWarning<Form extends FieldValues>({
  control,
  name,
  clientId,
  renderRemedy,
}: PhoneWarningProps<Form>): ReactElement | null {
  const warning = phoneWarning(useStudio(), useWatch({ control, name }), clientId);
  if (!warning) return null;
  return (
    <Stack>
      <Callout tone="caution">{warning.sentence}</Callout>
      <Row>{renderRemedy(warning.other)}</Row>
    </Stack>
  );
}
