// A second opinion on a shoot's money. It must import nothing from the app.

export const cents = (amount = 0) => Math.round(amount * 100);
export const sum = (items, of) => items.reduce((all, item) => all + of(item), 0);

/** Of two whole numbers, with halves away from zero. */
const quotient = (above, below) => Math.sign(above) * Math.round(Math.abs(above) / below);

/** In hundredths, from the bare records. */
export function reckon(records, { id, price, deposit, tax }) {
  const own = (kind) =>
    records.filter((each) => each.kind === kind && each.shootId === id && !each.deleted);
  const [rate, whole] = [Math.round((tax?.rate ?? 0) * 1000), 100_000];
  const extras = sum(own("extra"), ({ amount, quantity = 1 }) =>
    quotient(cents(amount) * cents(quantity), 100),
  );
  const lines = Math.max(cents(price) + extras, 0);
  const added = tax?.added ? quotient(lines * rate, whole) : 0;
  const total = Math.max(lines + added - sum(own("payment"), ({ takesOff }) => cents(takesOff)), 0);
  const paid = Math.max(
    sum(own("payment"), ({ amount }) => cents(amount)),
    0,
  );
  const received = Math.min(paid, total);
  return {
    lines,
    total,
    paid,
    received,
    remaining: total - received,
    deposit: Math.min(cents(deposit), total),
    tax: quotient(total * rate, whole + rate),
    taxReceived: quotient(received * rate, whole + rate),
  };
}
