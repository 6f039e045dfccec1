/** Many browsers have no share sheet, and all have a clipboard. */
export async function shareText(message: string): Promise<"copied"> {
  await navigator.clipboard.writeText(message);
  return "copied";
}
