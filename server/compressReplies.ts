import compression from "compression";
import type { RequestHandler } from "express";

export const compressReplies = (): RequestHandler => compression();
