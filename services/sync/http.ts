import { type AxiosRequestConfig, create as createClient, isAxiosError } from "axios";

export interface Reply {
  status: number;
  data: string;
}

const client = createClient({
  method: "post",
  headers: { "Content-Type": "application/json" },
  // Otherwise axios would parse the text again, only to check it.
  transformRequest: [],
  responseType: "text",
});

/** The reply, whatever its status, or nothing if none came. */
export async function send(request: AxiosRequestConfig): Promise<Reply | undefined> {
  try {
    return await client.request(request);
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    // A success that was cut off on its way is no reply.
    return error.response && error.response.status >= 300 ? error.response : undefined;
  }
}
