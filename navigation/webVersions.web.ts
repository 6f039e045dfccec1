import { keepOfflineCopy, loadLaterScripts, untilNewVersion } from "@/services/offlineCopy.web";
import { overlays } from "@/store/overlays";

import { fetchPages } from "./laterPages.web";
import { appNavigator } from "./routes";
import { editorOptions } from "./stackOptions";

const AFTER_FIRST_SCREEN = 500;
const LEFT_ALONE_AFTER = 60_000;
const LOOK_EVERY = 1000;
const SIGNS_OF_USE = ["pointerdown", "click", "keydown", "wheel"];
const TEXT_FIELDS = "textarea, input:not([role=searchbox], [type=checkbox], [type=file])";

function hasWorkOpen(): boolean {
  const shown: typeof editorOptions | undefined = appNavigator.current?.getCurrentOptions();
  return (
    shown?.animation === editorOptions.animation ||
    overlays.getState().ids.length > 0 ||
    // A page can have a field of its own, or cover an editor.
    document.querySelector(TEXT_FIELDS) !== null
  );
}

async function reloadIntoNewVersion(): Promise<void> {
  let lastUsed = -Infinity;
  const noteUse = (): void => void (lastUsed = performance.now());
  for (const sign of SIGNS_OF_USE) {
    window.addEventListener(sign, noteUse, { capture: true, passive: true });
  }
  await untilNewVersion();
  while (performance.now() - lastUsed < LEFT_ALONE_AFTER || hasWorkOpen()) {
    await new Promise((resume) => setTimeout(resume, LOOK_EVERY));
  }
  location.reload();
}

async function prepareForNoNetwork(): Promise<void> {
  await new Promise((resume) => appNavigator.addListener("ready", resume));
  // If this fails, the page that is opened first tries again and says so.
  requestAnimationFrame(() => void fetchPages().catch(() => undefined));
  await new Promise((resume) => setTimeout(resume, AFTER_FIRST_SCREEN));
  loadLaterScripts();
  keepOfflineCopy();
}

/** Keeps the built app in the browser, and moves to a new version when that can lose nothing. */
export function keepWebAppCurrent(): void {
  if (__DEV__) return;
  void prepareForNoNetwork();
  void reloadIntoNewVersion();
}
