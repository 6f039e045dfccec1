import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { clashWarnings } from "@/domain/shoots/clashes";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { Callout } from "../Callout";
import type { ShootFormPart } from "./shootFormPart";

export function ClashWarnings({
  form,
  shootId,
}: ShootFormPart & { shootId: string }): ReactElement | null {
  const [date, slots] = useWatch({ control: form.control, name: ["date", "slots"] });
  const warnings = clashWarnings(useStudio(), { id: shootId, date, slots }, useFormats());
  return warnings.length > 0 ? <Callout tone="caution">{warnings.join("\n")}</Callout> : null;
}
