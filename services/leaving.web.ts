/** A tab that reloads is hidden too late for a write to finish, so "beforeunload" counts too. */
const EVENTS = ["visibilitychange", "beforeunload"];

export function onLeavingApp(callback: () => void): () => void {
  for (const event of EVENTS) window.addEventListener(event, callback);
  return () => EVENTS.forEach((event) => window.removeEventListener(event, callback));
}
