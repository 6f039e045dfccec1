import { addItems, changeItem } from "@/domain/checklists/itemEdits";
import { liveItems, stampedItems, withItems } from "@/domain/checklists/items";
import { deleteClient } from "@/domain/clients/clientEdits";
import { Refusal, remove, update } from "@/domain/edits";
import { isPermanent } from "@/domain/invoices/permanence";
import { fieldsOf, isInternal, KINDS } from "@/domain/kinds/kinds";
import { isDepending, isOwning, pointersFrom, sourcesOf } from "@/domain/kinds/pointers";
import { recordPayment } from "@/domain/payments/paymentEdits";
import { setSetting } from "@/domain/settings";
import { shootsOfClient } from "@/domain/shoots/shootList";
import { markLookedAt } from "@/domain/sync/earlierVersions";
import { bringBack } from "@/domain/sync/versions";
import { recentlyDeleted, restoreDeleted } from "@/domain/trash";

import { sampleStudio } from "../../sampleStudio";
import { TODAY } from "../records";

const sample = sampleStudio(TODAY).filter(({ deleted }) => !deleted);
const CREATED_KINDS = KINDS.filter(
  (kind) => kind !== "settings" && !isInternal(kind) && !isPermanent(kind),
);
const anyRecord = ({ device, pick }) =>
  pick(device.studio[pick([pick(CREATED_KINDS), pick(["shoot", "shoot", "client"])])].rows());

/** Every value is given once, so that the checks can tell whose it is. */
function noteWrite({ world, facts }, record, part, field, value) {
  facts.touched.add(record.id);
  const itemId = part === record ? undefined : part.id;
  facts.writes.push({
    id: record.id,
    itemId,
    field,
    value,
    replaced: part[field],
    time: world.time,
  });
}

function noteDelete({ device, facts }, record, isLeft = isDepending) {
  const dependents = sourcesOf(device.studio, record, isLeft);
  facts.deletes.push({ record, dependents, byOldDevice: device.isOld });
}

export async function add(turn, kind = turn.pick(CREATED_KINDS)) {
  const { device, world, pick, facts } = turn;
  const record = {
    ...pick(sample.filter((each) => each.kind === kind)),
    id: world.newId(),
    createdAt: undefined,
  };
  for (const { name, to } of pointersFrom(kind))
    record[name] &&= pick(device.studio[to].rows())?.id ?? "none";
  const undo = await device.apply(() => [bringBack(record)]);
  facts.created.push(record);
  device.lastAdded = undo && { record, undo };
}

async function changeText(turn) {
  const record = anyRecord(turn);
  if (!record) return;
  const texts = Object.entries(fieldsOf(record.kind)).filter(
    ([, { label, pointsTo, check }]) => label && !pointsTo && check("text"),
  );
  const [[field], value] = [turn.pick(texts), turn.world.newId()];
  await turn.device.apply(() => [update(record, { [field]: value })]);
  noteWrite(turn, record, record, field, value);
}

/** The app won't restore a refund of more than was paid. */
function isRefusedRefund(record, studio) {
  try {
    restoreDeleted(record)(studio);
    return false;
  } catch (error) {
    if (error instanceof Refusal && record.kind === "payment" && record.amount < 0) return true;
    throw error;
  }
}

/** What a photographer does. Each notes, in `facts`, what must hold because of it. */
export const ACTIONS = [
  add,
  (turn) => add(turn, "shoot"),
  changeText,
  changeText,
  async function changePrice(turn) {
    const shoot = turn.pick(turn.device.studio.shoot.rows());
    if (!shoot) return;
    const price = turn.between(0, 5000) + ++turn.world.ids / 10_000;
    const deposit = turn.pick([price, Math.min(shoot.deposit, price)]);
    await turn.device.apply(() => [update(shoot, { price, deposit })]);
    noteWrite(turn, shoot, shoot, "price", price);
  },
  async function erase(turn) {
    const record = anyRecord(turn);
    if (!record) return;
    const withShoots = record.kind === "client" && turn.oneIn(2);
    if (withShoots) {
      for (const shoot of shootsOfClient(turn.device.studio, record.id)) noteDelete(turn, shoot);
    }
    noteDelete(turn, record, withShoots ? isOwning : isDepending);
    await turn.device.apply(
      withShoots ? deleteClient(record, { withShoots }) : () => [remove(record)],
    );
  },
  async function restoreOrUndo(turn) {
    const { device, facts } = turn;
    const record = turn.oneIn(2) && turn.pick(recentlyDeleted(device.studio));
    if (record) {
      if (isRefusedRefund(record, device.studio)) return;
      for (const { id } of restoreDeleted(record)(device.studio)) facts.wantedBack.add(id);
      facts.touched.add(record.id);
      return device.apply(restoreDeleted(record));
    }
    if (!device.lastAdded) return;
    const { record: added, undo } = device.lastAdded;
    if (undo(device.studio).length > 0) noteDelete(turn, device.studio[added.kind].get(added.id));
    await device.apply(undo);
  },
  async function pay({ device, world, pick, facts }) {
    const [shoot, id] = [pick(device.studio.shoot.rows()), world.newId()];
    if (!shoot) return;
    await device.apply(recordPayment(id, shoot.id, 10_010));
    facts.created.push(device.studio.payment.get(id));
  },
  async function changeAnItem(turn) {
    const list = turn.pick(turn.device.studio.shootChecklist.rows());
    const item = list && turn.pick(liveItems(list).filter(({ done }) => !done));
    if (!item) return list && turn.device.apply(addItems(list, ["Ladder", "Tape"]));
    const [field, value] = turn.pick([
      ["done", true],
      ["deleted", true],
      ["text", turn.world.newId()],
    ]);
    await turn.device.apply(changeItem(list, item.id, { [field]: value }));
    turn.facts.touched.add(list.id);
    if (field !== "deleted") noteWrite(turn, list, item, field, value);
  },
  async function rearrange({ device, pick, facts }) {
    const list = pick(device.studio[pick(["shootChecklist", "checklistTemplate"])].rows());
    if (!list) return;
    facts.touched.add(list.id);
    await device.apply(() => [
      update(list, (current) => withItems(current, stampedItems(current).reverse())),
    ]);
  },
  async function changeSetting(turn) {
    if (!turn.device.isOld && turn.oneIn(2)) return turn.device.apply(markLookedAt());
    const [id, value] = ["settings-studioName", turn.world.newId()];
    const record = turn.device.studio.settings.get(id) ?? { id };
    await turn.device.apply(() => [setSetting("studioName", value)]);
    noteWrite(turn, record, record, "studioName", value);
  },
];
