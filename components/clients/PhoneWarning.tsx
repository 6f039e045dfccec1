import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import type { ClientForm } from "@/domain/clients/clientForm";
import { phoneWarning } from "@/domain/clients/phones";
import { useStudio } from "@/hooks/usePlanner";

import { Callout } from "../Callout";

interface PhoneWarningProps {
  control: Control<ClientForm>;
  clientId: string;
}

export function PhoneWarning({ control, clientId }: PhoneWarningProps): ReactElement | null {
  const warning = phoneWarning(useStudio(), useWatch({ control, name: "phone" }), clientId);
  return warning ? <Callout tone="caution">{warning}</Callout> : null;
}
