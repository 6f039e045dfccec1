/** The bundler gives a phone a file's number, and a browser its address. */
declare module "*.ttf" {
  const file: number | string;
  export default file;
}

declare module "*.woff2" {
  const address: string;
  export default address;
}
