import { LayeredMap } from "./layeredMap";

export interface Identified {
  id: string;
}

/** A way to look rows up. It is built when first asked for, and patched from then on. */
export interface Index<Row, Shape> {
  build(rows: Row[]): Shape;
  patch(shape: Shape, gone: Row[], come: Row[]): Shape;
}

/** Past this many changed rows, building an index anew is cheaper than patching it. */
export const PATCH_LIMIT = 200;

/** Immutable rows by id. A changed copy inherits the indexes, so an edit costs little at any size. */
export class Table<Row extends Identified> {
  constructor(
    private readonly byId = new LayeredMap<Row>(),
    private readonly shapes = new Map<Index<Row, unknown>, unknown>(),
  ) {}

  get(id: string | undefined): Row | undefined {
    return id === undefined ? undefined : this.byId.get(id);
  }

  rows(): Row[] {
    return this.byId.values();
  }

  through<Shape>(index: Index<Row, Shape>): Shape {
    if (!this.shapes.has(index)) this.shapes.set(index, index.build(this.rows()));
    return this.shapes.get(index) as Shape;
  }

  /** An undefined row removes its id. */
  with(changes: ReadonlyMap<string, Row | undefined>): Table<Row> {
    const shapes = new Map<Index<Row, unknown>, unknown>();
    if (changes.size <= PATCH_LIMIT) {
      const gone = [...changes.keys()].flatMap((id) => this.get(id) ?? []);
      const come = [...changes.values()].flatMap((row) => row ?? []);
      this.shapes.forEach((shape, index) => shapes.set(index, index.patch(shape, gone, come)));
    }
    return new Table(this.byId.with(changes), shapes);
  }
}
