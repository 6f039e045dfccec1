export interface Paper {
  /** As CSS knows it. */
  name: "A4" | "letter";
  /** In points. */
  width: number;
  height: number;
}

const A4: Paper = { name: "A4", width: 595, height: 842 };
const LETTER: Paper = { name: "letter", width: 612, height: 792 };
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export const paperFor = (region = ""): Paper => (LETTER_REGIONS.includes(region) ? LETTER : A4);
