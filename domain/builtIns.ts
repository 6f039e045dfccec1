import { BUILT_IN_MESSAGES } from "./messages/builtInMessages";
import { type ChecklistTemplate, DAWN_OF_TIME, type KnownRecord, type ShootType } from "./records";

// Fixed ids and the oldest stamp: a new device neither doubles these nor resets a changed one.
const untouched = { updatedAt: DAWN_OF_TIME, deleted: false };

function builtInType(id: string, name: string): ShootType {
  return { kind: "shootType", id, ...untouched, name, builtIn: true };
}

export const PORTRAIT_TYPE = builtInType("type-portrait", "Portrait");
export const OTHER_TYPE = builtInType("type-other", "Other");

export const BUILT_IN_TYPES = [
  builtInType("type-wedding", "Wedding"),
  PORTRAIT_TYPE,
  builtInType("type-corporate-event", "Corporate event"),
  OTHER_TYPE,
];

function starter(id: string, title: string): ChecklistTemplate {
  return { kind: "checklistTemplate", id, ...untouched, title, items: [] };
}

const STARTER_CHECKLISTS = [
  starter("checklist-wedding", "Wedding"),
  starter("checklist-portrait", "Portrait"),
  starter("checklist-corporate-event", "Corporate event"),
  starter("checklist-other", "Other"),
];

/** Present on every device, and stored only once they are changed. */
export const BUILT_INS: ReadonlyMap<string, KnownRecord> = new Map(
  [...BUILT_IN_TYPES, ...STARTER_CHECKLISTS, ...BUILT_IN_MESSAGES].map((record) => [
    record.id,
    record,
  ]),
);
