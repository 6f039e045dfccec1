/** Makes the browser ask before it closes or reloads the tab, until the result is called. */
export function warnBeforeClosing(): () => void {
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener("beforeunload", warn);
  return () => window.removeEventListener("beforeunload", warn);
}
