import type { UseFormReturn } from "react-hook-form";

import type { Filled } from "@/domain/priceList/filling";
import type { BookingForm } from "@/domain/shoots/bookingForm";
import type { ClientChoice, ShootForm } from "@/domain/shoots/shootForm";
import { AS_EDIT } from "@/hooks/useEditor";

export interface ShootFormPart {
  form: UseFormReturn<ShootForm>;
}

export interface BookingFormPart {
  form: UseFormReturn<BookingForm>;
}

export interface ClientFormPart {
  form: UseFormReturn<Required<ClientChoice>>;
}

/** The form library's types don't let a larger form stand in for a smaller, though it can. */
export function bookingPartOf<Form extends BookingForm>(
  form: UseFormReturn<Form>,
): UseFormReturn<BookingForm> {
  return form as unknown as UseFormReturn<BookingForm>;
}

export function clientPartOf<Form extends Required<ClientChoice>>(
  form: UseFormReturn<Form>,
): ClientFormPart["form"] {
  return form as unknown as ClientFormPart["form"];
}

/** Only the first slot's end is ever filled in. */
export function fillIn({ setValue }: BookingFormPart["form"], filled: Filled): void {
  const [slot] = filled.slots;
  setValue("price", filled.price, AS_EDIT);
  setValue("deposit", filled.deposit, AS_EDIT);
  if (!slot) return;
  setValue("slots.0.end", slot.end, AS_EDIT);
  setValue("slots.0.endsNextDay", slot.endsNextDay, AS_EDIT);
}
