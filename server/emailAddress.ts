import { domainToASCII } from "node:url";

import { readEmail } from "@/domain/sync/email";

/** The form in which an address is stored, or null if this is not one address. */
export function storedAddress(typed: unknown): string | null {
  const [mailbox, domain = ""] = readEmail(typed)?.split("@") ?? [];
  // Spellings of a domain that reach the same inbox are one address.
  const asciiDomain = domainToASCII(domain);
  return asciiDomain ? `${mailbox}@${asciiDomain}` : null;
}
