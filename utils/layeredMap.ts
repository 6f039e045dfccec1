const FLATTEN_AT = 500;

/**
 * An immutable map whose cost of change does not grow with its size: recent changes lie in a small
 * layer over a large base that all versions share.
 */
export class LayeredMap<Value> {
  constructor(
    private readonly base: ReadonlyMap<string, Value | undefined> = new Map(),
    private readonly recent: ReadonlyMap<string, Value | undefined> = new Map(),
  ) {}

  get(key: string): Value | undefined {
    return this.recent.size > 0 && this.recent.has(key) ? this.recent.get(key) : this.base.get(key);
  }

  values(): Value[] {
    const { base, recent } = this;
    const all: (Value | undefined)[] = [];
    base.forEach((value, key) => all.push(recent.has(key) ? recent.get(key) : value));
    recent.forEach((value, key) => base.has(key) || all.push(value));
    return all.filter((value) => value !== undefined);
  }

  /** An undefined value removes its key. The changes may be kept, so the caller must leave them be. */
  with(changes: ReadonlyMap<string, Value | undefined>): LayeredMap<Value> {
    if (this.base.size + this.recent.size === 0) return new LayeredMap(changes);
    if (this.recent.size + changes.size > FLATTEN_AT) {
      return new LayeredMap(flattened(this.base, this.recent, changes));
    }
    return new LayeredMap(this.base, new Map([...this.recent, ...changes]));
  }
}

function flattened<Value>(
  base: ReadonlyMap<string, Value | undefined>,
  ...layers: ReadonlyMap<string, Value | undefined>[]
): Map<string, Value | undefined> {
  const all = new Map(base);
  for (const layer of layers) {
    layer.forEach((value, key) => (value === undefined ? all.delete(key) : all.set(key, value)));
  }
  return all;
}
