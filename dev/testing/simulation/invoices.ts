import assert from "node:assert/strict";

import { isRepeated, shownNumber } from "@/domain/invoices/numbers";
import { sameContent } from "@/domain/sync/versions";
import { groupBy } from "@/utils/collections";

/** Issues an invoice, now and then as the first of a series, and notes it if it was stored. */
export async function issueInvoice(
  { device, world, facts, pick, oneIn },
  network = (send) => send(),
) {
  if (device.isOld) return;
  const id = world.newId();
  const [shootId, first] = [pick(device.studio.shoot.rows())?.id, oneIn(10) ? `${id}/1` : ""];
  device.network = network;
  const issued = await device.issue({ id, first, shootId: shootId ?? "none" }).catch((error) => {
    if (!(device.stepsToLive < 0)) throw error;
  });
  assert.ok(device.stepsToLive < 0 || !issued.pending, `Issuing ${id} gave no number`);
  if (device.stepsToLive !== Infinity) {
    noteShown(facts, device.studio);
    await device.start();
  }
  const stored = device.studio.invoice.get(id);
  assert.equal(Boolean(stored), Boolean(issued), `Issuing ${id} didn't say what became of it`);
  if (stored) facts.created.push(stored);
}

/** Whatever any device has shown of an invoice holds on all of them from then on. */
export function noteShown({ shownInvoices }, studio) {
  for (const invoice of studio.invoice.rows().filter(({ pending }) => !pending)) {
    const shown = shownInvoices.get(invoice.id) ?? invoice;
    assert.ok(sameContent(shown, invoice), `The invoice ${shownNumber(shown)} changed`);
    shownInvoices.set(invoice.id, invoice);
  }
}

export function checkInvoices({ created, lostByServer }, studio) {
  const invoices = studio.invoice.rows();
  const issued = created.filter(({ kind }) => kind === "invoice");
  assert.equal(invoices.length, issued.length, "An invoice was lost");
  assert.ok(!invoices.some(({ pending }) => pending), "An invoice never got its number");
  for (const [number, alike] of groupBy(invoices, shownNumber)) {
    // No device can know of an invoice that a restore of the server has lost.
    const known = alike.filter(({ id }) => !lostByServer.has(id));
    assert.ok(known.length <= 1, `The number ${number} was given twice`);
    assert.equal(isRepeated(studio, alike[0]), alike.length > 1, `${number} is misreported`);
  }
  for (const [series, ofSeries] of groupBy(invoices, ({ number }) => number.replace(/\d+$/, ""))) {
    const counts = new Set(ofSeries.map(({ number }) => Number(number.slice(series.length))));
    assert.equal(Math.max(...counts), counts.size, `The series ${series} has a gap`);
  }
}
