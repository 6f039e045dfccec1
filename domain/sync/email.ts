import { withoutInvisibleMarks } from "@/utils/invisibleMarks";

const LONGEST_ADDRESS = 254;

// No spaces, commas, brackets or quotes: a mailer would read those as further recipients.
const ONE_ADDRESS =
  /^(?!\.|.*\.[.@])[\p{L}\p{N}#$&'*+/=?^_`{|}~.-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export const NOT_AN_ADDRESS = "Enter one e-mail address, such as name@example.com.";

/** The form in which an account's address is compared, or null if this is not one address. */
export function readEmail(typed: unknown): string | null {
  if (typeof typed !== "string") return null;
  const address = withoutInvisibleMarks(typed).normalize("NFKC").trim().toLowerCase();
  return address.length <= LONGEST_ADDRESS && ONE_ADDRESS.test(address) ? address : null;
}
