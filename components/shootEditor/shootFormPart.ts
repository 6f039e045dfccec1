import type { UseFormReturn } from "react-hook-form";

import type { ShootForm } from "@/domain/shoots/shootForm";

export interface ShootFormPart {
  form: UseFormReturn<ShootForm>;
}
