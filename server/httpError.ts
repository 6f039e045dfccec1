/** Its message is a sentence that the caller may see. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export class TooOften extends HttpError {
  constructor(
    message: string,
    readonly retryInMs: number,
  ) {
    super(429, message);
  }
}

export const notSignedIn = (): HttpError => new HttpError(401, "This device is not signed in.");
