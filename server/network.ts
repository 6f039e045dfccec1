import ipaddr from "ipaddr.js";

/** Some proxies add the caller's port, which changes with each connection. */
const withoutPort = (ip: string): string => ip.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, "$1$2");

/** What one subscriber can hold: an IPv4 address, or a /48 of IPv6. */
export function networkOf(ip: string): string {
  const bare = withoutPort(ip);
  if (!ipaddr.isValid(bare)) return "unknown";
  return ipaddr.process(bare).toByteArray().slice(0, 6).join(".");
}
