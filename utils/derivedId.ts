import { v5 as nameBasedUuid } from "uuid";

const NAMESPACE = "6b1f0c52-8d3e-4a57-9c41-2f7a5e90d8b3";

/** The same UUID on every device that starts from the same parts. */
export const derivedId = (...parts: unknown[]): string =>
  nameBasedUuid(JSON.stringify(parts), NAMESPACE);
