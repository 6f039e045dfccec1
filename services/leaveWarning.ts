/** A phone gives an app no say when it is closed, so only the browser has something to do here. */
export function warnBeforeClosing(): (() => void) | undefined {
  return undefined;
}
