import * as all from "./pages";

// A phone has every page from the start, and runs a page's code when it is first opened.
export { Fragment as OnceFetched } from "react";
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

export const pages = (): typeof all => all;
