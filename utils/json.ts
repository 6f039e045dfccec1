export type JsonObject = Record<string, unknown>;

export function isObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** JSON with its keys in order, so that equal content gives equal text. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(value, (_key, inner: unknown) =>
    isObject(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );
}

/** Whether two values would be stored alike, whatever the order of their keys. */
export function sameJson(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, position) => sameJson(item, b[position]));
  }
  return (
    isObject(a) &&
    isObject(b) &&
    Object.keys({ ...a, ...b }).every((key) => sameJson(a[key], b[key]))
  );
}

/** The fields in which `after` differs from `before`. A field that it lost is there as undefined. */
export function differences<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const names = Object.keys({ ...before, ...after }) as (keyof Fields)[];
  const changed = names.filter((name) => !sameJson(before[name], after[name]));
  return Object.fromEntries(changed.map((name) => [name, after[name]])) as Partial<Fields>;
}

/** Undefined for a name that the object only inherits, such as "constructor". */
export const fieldOf = (source: object, name: string): unknown =>
  Object.hasOwn(source, name) ? (source as JsonObject)[name] : undefined;
