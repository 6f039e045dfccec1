import { object, type ObjectSchema, string } from "yup";

import type { Formats } from "../formats";
import { moneyProblem, moneyRule, readShare, textRule, typedMoney } from "../inputRules";
import { type Hundredths, toAmount, toHundredths } from "../money";
import type { Booking } from "../records";

type Priced = Pick<Booking, "price" | "deposit">;

/** What a booking and a package both ask for. */
export interface PriceForm {
  price: string;
  /** Still a percentage if that was typed before there was a price. */
  deposit: string;
}

const typedDeposit = ({ price, deposit }: PriceForm, currency: string): Hundredths =>
  readShare(deposit, typedMoney(price, currency)) ?? typedMoney(deposit, currency);

function depositProblem(form: PriceForm, currency: string): string | false {
  const price = typedMoney(form.price, currency);
  if (form.deposit.includes("%"))
    return readShare(form.deposit, price) === null && "Enter a percentage from 0% to 100%.";
  const isTooMuch = !moneyProblem(form.price, currency) && typedDeposit(form, currency) > price;
  return (
    moneyProblem(form.deposit, currency) ??
    (isTooMuch && "The deposit can't be more than the price.")
  );
}

export function priceFormSchema(currency: string): ObjectSchema<PriceForm> {
  return object({
    price: moneyRule(currency),
    deposit: string()
      .defined()
      .when("price", ([price]) =>
        textRule((deposit) => depositProblem({ price, deposit }, currency)),
      ),
  });
}

export const moneyToField = (value: Hundredths, formats: Formats): string =>
  value ? formats.editableMoney(value) : "";

export const priceToForm = ({ price, deposit }: Partial<Priced>, formats: Formats): PriceForm => ({
  price: moneyToField(toHundredths(price ?? 0), formats),
  deposit: moneyToField(toHundredths(deposit ?? 0), formats),
});

export const priceFromForm = (form: PriceForm, currency: string): Priced => ({
  price: toAmount(typedMoney(form.price, currency)),
  deposit: toAmount(typedDeposit(form, currency)),
});
