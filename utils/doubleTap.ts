const DOUBLE_TAP_WITHIN = 300;

let lastTap = -Infinity;

/** For a tap that removes its row: the second of a double tap would hit the row that moves up. */
export function isSecondTap(): boolean {
  const sinceLast = performance.now() - lastTap;
  if (sinceLast >= DOUBLE_TAP_WITHIN) lastTap = performance.now();
  return sinceLast < DOUBLE_TAP_WITHIN;
}
