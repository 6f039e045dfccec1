import fc from "fast-check";

import { SHOOT_STATUSES } from "@/domain/records";
import { daysAfter } from "@/domain/time";

import { client, payment, record, shoot, TODAY } from "./records";

const amount = fc.nat(300_000).map((hundredths) => hundredths / 100);
const seldom = fc.nat(5).map((number) => number === 5);
const clients = ["Mara Lind", "Zoë Hart", "Émile Roy"].map((name) => client(name));

export const anyDay = fc.integer({ min: -600, max: 400 }).map((offset) => daysAfter(TODAY, offset));

const shootWithPayments = fc
  .tuple(
    fc.constantFrom(...clients),
    fc.record({
      date: anyDay,
      price: amount,
      deposit: amount,
      status: fc.constantFrom(...SHOOT_STATUSES),
      typeId: fc.constantFrom("type-wedding", "type-portrait", "type-other", "missing"),
      deleted: seldom,
    }),
    fc.array(fc.record({ amount, date: anyDay, deleted: seldom, refund: seldom }), {
      maxLength: 3,
    }),
  )
  .map(([owner, fields, payments]) => {
    const booked = shoot(owner, { ...fields, deposit: Math.min(fields.deposit, fields.price) });
    return [
      booked,
      record("expense", {
        date: fields.date,
        amount: fields.deposit,
        category: "Travel",
        shootId: booked.id,
      }),
      ...payments.map(({ amount, refund, ...rest }) =>
        payment(booked, refund ? 0 - amount : amount, rest),
      ),
    ];
  });

/** The records of three clients with any shoots, payments and refunds. */
export const anyStudio = fc
  .array(shootWithPayments, { maxLength: 25, size: "max" })
  .map((groups) => [...clients, ...groups.flat()]);
