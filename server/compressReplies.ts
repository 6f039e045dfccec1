import { constants } from "node:zlib";

import compression from "compression";
import type { RequestHandler } from "express";

import { PAGE_BYTES } from "@/domain/sync/protocol";

/** Room for a whole page, since each further chunk is another trip to a worker thread. */
const chunkSize = PAGE_BYTES / 2;

/** On records, Brotli's quality 1 takes under half the time of the usual 4, for 7% more bytes. */
export const compressReplies = (): RequestHandler =>
  compression({
    chunkSize,
    brotli: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });
