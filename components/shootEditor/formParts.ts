import type { UseFormReturn } from "react-hook-form";

import type { BookingForm } from "@/domain/shoots/bookingForm";
import type { ShootForm } from "@/domain/shoots/shootForm";

export interface ShootFormPart {
  form: UseFormReturn<ShootForm>;
}

export interface BookingFormPart {
  form: UseFormReturn<BookingForm>;
}

/** The form library's types don't let a larger form stand in for a smaller, though it can. */
export function bookingPartOf<Form extends BookingForm>(
  form: UseFormReturn<Form>,
): UseFormReturn<BookingForm> {
  return form as unknown as UseFormReturn<BookingForm>;
}
