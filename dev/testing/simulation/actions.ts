import { addItems, changeItem } from "@/domain/checklists/itemEdits";
import { liveItems, stampedItems } from "@/domain/checklists/items";
import { saveTemplate, templateToForm } from "@/domain/checklists/templates";
import { remove, update } from "@/domain/edits";
import { recordPayment } from "@/domain/payments/paymentEdits";
import { KINDS } from "@/domain/recordShapes";
import { setSetting } from "@/domain/settings";
import { bringBack } from "@/domain/sync/versions";

import { sampleStudio } from "../../sampleStudio";
import { TODAY } from "../records";

const sample = sampleStudio(TODAY);
const CREATED_KINDS = KINDS.filter((kind) => kind !== "settings");
const anyRecord = ({ device, pick }) =>
  pick(device.studio[pick([...CREATED_KINDS, "shoot", "shoot"])].rows());

/** Adds a new name to the record's lineage, so that the checks can tell which edits a version knew of. */
async function edit({ device }, record, makeChanges) {
  const trace = update(record, ({ lineage = [] }) => ({
    lineage: [...lineage, device.services.newId()],
  }));
  await device.apply((...given) => [...makeChanges(...given), trace]);
}

export async function add({ device, pick, facts }, kind = pick(CREATED_KINDS)) {
  const model = pick(sample.filter((record) => record.kind === kind));
  const record = {
    ...model,
    id: device.services.newId(),
    shootId: model.shootId && (pick(device.studio.shoot.rows())?.id ?? "none"),
  };
  await device.apply(() => [bringBack(record)]);
  facts.created.push(record);
}

/** What a photographer does. Each notes, in `facts`, what must hold because of it. */
export const ACTIONS = [
  add,
  async function change(turn) {
    const record = anyRecord(turn);
    if (record) await edit(turn, record, () => []);
  },
  async function erase(turn) {
    const record = anyRecord(turn);
    if (!record) return;
    await turn.device.apply(() => [remove(record)]);
    turn.facts.deleted.push(record);
  },
  async function pay({ device, pick, facts }) {
    const [shoot, id] = [pick(device.studio.shoot.rows()), device.services.newId()];
    if (!shoot) return;
    await device.apply(recordPayment(id, shoot.id, 10_010));
    facts.created.push(device.studio.payment.get(id));
  },
  async function tick(turn) {
    const list = turn.pick(turn.device.studio.shootChecklist.rows());
    const item = list && turn.pick(liveItems(list).filter(({ done }) => !done));
    if (!item) return list && edit(turn, list, addItems(list, ["Ladder", "Tape"]));
    const patch = turn.pick([{ done: true }, { done: true }, { deleted: true }]);
    await edit(turn, list, changeItem(list, item.id, patch));
    turn.facts.itemChanges.push({ list, itemId: item.id, patch });
  },
  async function reorderCopy(turn) {
    const list = turn.pick(turn.device.studio.shootChecklist.rows());
    const reversed = (current) => ({
      items: stampedItems(current)
        .reverse()
        .map((item, order) => ({ ...item, order })),
    });
    if (list) await edit(turn, list, () => [update(list, reversed)]);
  },
  async function reorderTemplate(turn) {
    const template = turn.pick(turn.device.studio.checklistTemplate.rows());
    if (!template) return;
    const { title, items } = templateToForm(template);
    await edit(
      turn,
      template,
      saveTemplate(template, {
        title,
        items: [...items.reverse(), { id: turn.device.services.newId(), text: "More" }],
      }),
    );
  },
  ({ device, pick }) => device.apply(() => [setSetting("currency", pick(["$", "€", "kr"]))]),
];
