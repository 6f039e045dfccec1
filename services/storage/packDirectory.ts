import type { Row } from "./recordStorage";

/** What a pack holds, in the order of its bodies. */
export interface Label {
  /** Counts up, and is never used twice. */
  pack: number;
  characters: number;
  rows: [id: string, changed: boolean, ownEdit: Row["ownEdit"]][];
}

export interface Place extends Omit<Row, "body"> {
  pack: number;
  position: number;
}

/** Where the newest version of each row lies. It is worked out from the labels, oldest first. */
export class PackDirectory {
  readonly labels = new Map<number, Label>();
  readonly places = new Map<string, Place>();
  readonly changedIds = new Set<string>();
  /** The packs that hold a version which has been replaced or forgotten. */
  readonly outdated = new Set<Label>();
  lastPack = 0;

  add(label: Label): void {
    const { pack, rows } = label;
    this.labels.set(pack, label);
    this.lastPack = pack;
    rows.forEach(([id, changed, ownEdit], position) => {
      this.forget(id);
      this.places.set(id, { id, changed, ownEdit, pack, position });
      if (changed) this.changedIds.add(id);
    });
  }

  remove(label: Label): void {
    this.labels.delete(label.pack);
    this.outdated.delete(label);
  }

  forget(id: string): void {
    const place = this.places.get(id);
    if (!place) return;
    this.outdated.add(this.labels.get(place.pack) as Label);
    this.places.delete(id);
    this.changedIds.delete(id);
  }

  currentIdsIn({ pack, rows }: Label): string[] {
    return rows.map(([id]) => id).filter((id) => this.places.get(id)?.pack === pack);
  }
}
