import assert from "node:assert/strict";

import { clientNameOf, findClients } from "@/domain/clients/clientList";
import { firstChoices, previewImport, withAnswer, withTicks } from "@/domain/importing/importFile";
import { isTicked } from "@/domain/importing/previewRows";
import { openSource } from "@/domain/importing/source";
import { balanceOf } from "@/domain/payments/balance";
import { shootsIn } from "@/domain/shoots/shootList";
import { typeOf } from "@/domain/shoots/shootTypes";
import { sortedBy } from "@/utils/collections";
import { sortKey } from "@/utils/text";

import { deviceWith } from "./device";
import { formats, TODAY } from "./records";

/** From bytes, a text, or the pieces that an export gives. */
export function fileOf(content, name = "file.csv") {
  const bytes = Buffer.from(Array.isArray(content) ? content.join("") : content);
  return { name, size: bytes.length, bytes: async () => bytes };
}

/**
 * Imports all that is new in a file's suggested parts. `answer` is given each question's labels, and
 * picks one by its position. What differs is changed only if `accept` says so of its offer.
 */
export async function importInto(
  device,
  content,
  answer = () => 0,
  currency = "£",
  accept = () => false,
) {
  const source = await openSource(fileOf(content), device.studio());
  const around = { studio: device.studio(), formats: { ...formats, currency }, today: TODAY };
  const asked = [];
  let choices = firstChoices(source.parts);
  let preview;
  for (let shown; shown !== choices;) {
    shown = choices;
    preview = await previewImport(choices, around);
    const unticked = preview.rows.filter(
      ({ tick, outcome, note }) =>
        !isTicked(tick, shown.ticks) && (outcome !== "differs" || accept(note)),
    );
    const open = preview.questions.find(({ chosen }) => !chosen);
    if (unticked.length > 0)
      choices = withTicks(
        choices,
        unticked.map(({ tick }) => tick),
        true,
      );
    else if (open) {
      const labels = Object.values(open.answers);
      const chosen = Object.keys(open.answers)[answer(labels)];
      assert.ok(chosen, `No such answer to: ${open.question}`);
      asked.push(open.question);
      choices = withAnswer(choices, open, chosen);
    }
  }
  const { rows, remarks, warnings } = preview;
  const undo = await device.apply(preview.edit);
  const entries = sortedBy(new Set(rows.map(({ entry }) => entry)), ({ place }) => sortKey(place));
  const notesOn = (wanted) =>
    rows.flatMap(({ outcome, note }) => (outcome === wanted && note ? note : []));

  const studio = device.studio();
  return {
    undo,
    studio,
    asked,
    cautions: notesOn("new"),
    filled: notesOn("fills"),
    offered: notesOn("differs"),
    said: [
      ...source.remarks,
      ...remarks,
      ...warnings,
      ...entries.flatMap(({ place, remark }) => (remark ? `${place}: ${remark}` : [])),
    ],
    clients: findClients(studio, "").map(({ name, phone, email, notes }) =>
      [name, phone, email, notes].filter(Boolean).join(" | "),
    ),
    shoots: shootsIn(studio).map((shoot) => {
      const { date, slots, price, status } = shoot;
      const times = slots.map(
        ({ start, end, endsNextDay }) => `${start}-${end}${endsNextDay ? "+1" : ""}`,
      );
      return `${date} ${times} ${clientNameOf(studio, shoot)}, ${typeOf(studio, shoot).name}, ${balanceOf(studio, shoot).paidAmount / 100}/${price} ${status}`;
    }),
  };
}

export const importAnew = async (content, answer, currency) =>
  importInto(await deviceWith(), content, answer, currency);
