import fc from "fast-check";

import { SHOOT_STATUSES } from "@/domain/records";
import { daysAfter } from "@/domain/time";

import { client, payment, record, shoot, TODAY } from "./records";

const amount = fc.nat(300_000).map((hundredths) => hundredths / 100);
const seldom = fc.nat(5).map((number) => number === 5);
const clients = ["Mara Lind", "Zoë Hart", "Émile Roy"].map((name) => client(name));

export const anyDay = fc.integer({ min: -600, max: 400 }).map((offset) => daysAfter(TODAY, offset));

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const anyTax = maybe(
  fc.record({
    name: fc.constant("VAT"),
    rate: fc.constantFrom(0, 7.7, 8.875, 20, 23),
    added: fc.boolean(),
  }),
);

const anyExtras = fc.array(
  fc.record({
    title: fc.constant("Prints"),
    amount: fc.integer({ min: -90_000, max: 150_000 }).map((hundredths) => hundredths / 100),
    quantity: maybe(fc.constantFrom(0.5, 2.25, 3)),
    dueOn: maybe(anyDay),
    deleted: seldom,
  }),
  { maxLength: 3 },
);

const anyInstalments = fc.array(fc.record({ id: fc.uuid(), amount, dueOn: anyDay }), {
  maxLength: 2,
});

const shootWithPayments = fc
  .tuple(
    fc.constantFrom(...clients),
    fc.record({
      date: anyDay,
      price: amount,
      deposit: amount,
      tax: anyTax,
      instalments: anyInstalments,
      status: fc.constantFrom(...SHOOT_STATUSES),
      typeId: fc.constantFrom("type-wedding", "type-portrait", "type-other", "missing"),
      deleted: seldom,
    }),
    fc.array(
      fc.record({ amount, date: anyDay, deleted: seldom, refund: seldom, stillOwed: seldom }),
      {
        maxLength: 3,
      },
    ),
    anyExtras,
  )
  .map(([owner, fields, payments, extras]) => {
    const booked = shoot(owner, { ...fields, deposit: Math.min(fields.deposit, fields.price) });
    return [
      booked,
      record("expense", {
        date: fields.date,
        amount: fields.deposit,
        category: "Travel",
        shootId: booked.id,
      }),
      ...extras.map((extra) => record("extra", { ...extra, shootId: booked.id })),
      ...payments.map(({ amount, refund, stillOwed, ...rest }) =>
        refund
          ? payment(booked, 0 - amount, { ...rest, takesOff: stillOwed ? undefined : amount })
          : payment(booked, amount, rest),
      ),
    ];
  });

/** The records of three clients with any shoots, taxes, extras, payments and refunds. */
export const anyStudio = fc
  .array(shootWithPayments, { maxLength: 25, size: "max" })
  .map((groups) => [...clients, ...groups.flat()]);
