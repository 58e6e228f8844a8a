/** Turns the API's error responses into exceptions. */

import { z } from "zod";

import { AppError } from "@/lib/errors";

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** A response from the API with a status outside 2xx. */
export class ApiError extends AppError {
  readonly status: number;

  constructor(status: number, body: unknown) {
    // A proxy in front of the API sends its own error pages.
    const error = errorBodySchema.safeParse(body).data?.error;
    super(error?.code ?? "service_unavailable", error?.message ?? `HTTP status ${status}`);
    this.name = "ApiError";
    this.status = status;
  }
}

/** Resolves to the body of a successful response, or rejects with an `ApiError`. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiError(response.status, error);
  return data as Data;
}
