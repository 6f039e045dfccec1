import { clientNameOf, findClients } from "@/domain/clients/clientList";
import { alreadyHere } from "@/domain/importing/alreadyHere";
import { guessLayout } from "@/domain/importing/layout";
import { planImport, questionsBeforeImport } from "@/domain/importing/plan";
import { openSource } from "@/domain/importing/source";
import { readSpreadsheet } from "@/domain/importing/spreadsheet";
import { balanceOf } from "@/domain/payments/balance";
import { shootsIn } from "@/domain/shoots/shootList";
import { typeOf } from "@/domain/shoots/shootTypes";

import { deviceWith } from "./device";
import { formats, TODAY } from "./records";

/** From bytes, a text, or the pieces that an export gives. */
export function fileOf(content, name = "file.csv") {
  const bytes = Buffer.from(Array.isArray(content) ? content.join("") : content);
  return { name, size: bytes.length, bytes: async () => bytes };
}

/** Imports all of a file. `answer` is given each question's labels, and picks one by its position. */
export async function importInto(device, content, answer = () => 0, currency = "£") {
  const [source] = (await openSource(fileOf(content), device.studio())).parts;
  const answers = {};
  const read = () =>
    source.parsed ??
    readSpreadsheet(source.table, guessLayout(source.table), answers, { ...formats, currency });
  const asked = [];
  function settle(questions) {
    for (const { id, question, answers: offered } of questions) {
      asked.push(question);
      answers[id] = Object.keys(offered)[answer(Object.values(offered))];
    }
  }

  settle((await read()).questions);
  const { entries, remarks, warnings = [] } = await read();
  const known = await alreadyHere(entries, device.studio());
  const fresh = entries.filter((entry) => !known.has(entry));
  settle(await questionsBeforeImport(fresh, device.studio(), TODAY));
  const undo = await device.apply(
    async (studio, context) =>
      (await planImport(fresh, answers, currency, studio, context)).changes,
  );

  const studio = device.studio();
  return {
    undo,
    studio,
    asked,
    said: [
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
