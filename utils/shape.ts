import { isObject } from "./json";

export type Check = (value: unknown) => boolean;

/** One check for each field, so that the compiler notices a field that has none. */
export type Checks<Fields> = { [Name in keyof Fields]-?: Check };

export const isText: Check = (value) => typeof value === "string";
export const isFlag: Check = (value) => typeof value === "boolean";
export const isNumber: Check = Number.isFinite;

export const optional =
  (check: Check): Check =>
  (value) =>
    value === undefined || value === null || check(value);

export const oneOf =
  (choices: readonly unknown[]): Check =>
  (value) =>
    choices.includes(value);

export const between =
  (least: number, most: number): Check =>
  (value) =>
    typeof value === "number" && value >= least && value <= most;

export const listOf =
  (check: Check, fewest = 0): Check =>
  (value) =>
    Array.isArray(value) && value.length >= fewest && value.every(check);

/** Fields beyond those named are allowed. */
export function shaped<Fields>(checks: Checks<Fields>): Check {
  const [names, tests] = [Object.keys(checks), Object.values<Check>(checks)];
  const mayLack = tests.map((test) => test(undefined));
  // A counting loop with few calls, since this runs on every record at launch and phones have no JIT.
  return (value) => {
    if (!isObject(value)) return false;
    for (let at = 0; at < names.length; at++) {
      const field = value[names[at] as string];
      if (!(field === undefined ? mayLack[at] : (tests[at] as Check)(field))) return false;
    }
    return true;
  };
}
