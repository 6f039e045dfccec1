/** A browser can't attach a file to a mail. */
export const mailPdf = undefined;
