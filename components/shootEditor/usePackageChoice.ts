import { useRef } from "react";

import { filledBy, type Filling, unfilled } from "@/domain/priceList/filling";
import type { BookedPackage, Package } from "@/domain/records";
import { bookedPackageToForm } from "@/domain/shoots/bookingForm";
import { AS_EDIT } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";

import { type BookingFormPart, fillIn } from "./formParts";

/** One from the price list fills the form. A booking's own copy, or none, takes that back. */
export type ChoosePackage = (choice: Package | BookedPackage | undefined) => void;

export function usePackageChoice(form: BookingFormPart["form"]): ChoosePackage {
  const formats = useFormats();
  const filling = useRef<Filling>(undefined);
  return (choice) => {
    const before = unfilled(form.getValues(), filling.current);
    const after = choice && "price" in choice ? filledBy(choice, before, formats) : before;
    filling.current = { before, after };
    fillIn(form, after);
    form.setValue("package", bookedPackageToForm(choice), AS_EDIT);
  };
}
