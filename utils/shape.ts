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
  const fields = Object.entries<Check>(checks).map(([name, check]) => ({ name, check }));
  return (value) => isObject(value) && fields.every(({ name, check }) => check(value[name]));
}
