/** The part that we use. The package ships no types. */
declare module "subset-font" {
  export default function subsetFont(font: Buffer, text: string): Promise<Buffer>;
}
