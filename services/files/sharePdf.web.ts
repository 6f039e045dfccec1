const FRAME_ID = "printed-page";

/** Opens the print dialog on a frame of its own, or the browser would print the app. */
export async function sharePdf(name: string, html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
    inert: true,
  });
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}
