import type { Row } from "./recordStorage";

/** What a pack holds, in the order of its bodies. */
export interface PackLabel {
  /** Counts up, and is never used twice. */
  pack: number;
  characters: number;
  ids: string[];
  changed: boolean[];
  ownEdits: Row["ownEdit"][];
}

export interface Place extends Omit<Row, "body"> {
  pack: number;
  position: number;
}

/** Where the newest version of each row lies. It is worked out from the labels, oldest first. */
export class PackDirectory {
  readonly labels = new Map<number, PackLabel>();
  readonly places = new Map<string, Place>();
  lastPack = 0;

  add(label: PackLabel): void {
    const { pack, ids, changed, ownEdits } = label;
    this.labels.set(pack, label);
    this.lastPack = pack;
    ids.forEach((id, position) =>
      this.places.set(id, {
        id,
        changed: changed[position] === true,
        ownEdit: ownEdits[position] ?? null,
        pack,
        position,
      }),
    );
  }

  idsWhere(wanted: (place: Place) => boolean): string[] {
    const ids: string[] = [];
    this.places.forEach((place, id) => wanted(place) && ids.push(id));
    return ids;
  }

  /** Those that list a version which has been replaced or dropped. */
  outdatedLabels(): PackLabel[] {
    const counts = new Map<number, number>();
    this.places.forEach(({ pack }) => counts.set(pack, (counts.get(pack) ?? 0) + 1));
    return [...this.labels.values()].filter(({ pack, ids }) => counts.get(pack) !== ids.length);
  }
}
