/** A phone's app is installed and updated by its store, so only the browser has work to do here. */
export function keepWebAppCurrent(): void {}
