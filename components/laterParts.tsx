// What Today can open that needs the gesture and animation libraries. A browser fetches these
// with the pages, after its first screen.
export { MonthCard } from "./calendar/MonthCard";
export { FadingLayer } from "./FadingLayer";
export { SheetPanel } from "./SheetPanel";
