const lessMotion = matchMedia("(prefers-reduced-motion: reduce)");

/** Asks the browser itself, since Reanimated comes after the first screen. */
export const useReducedMotion = (): boolean => lessMotion.matches;
