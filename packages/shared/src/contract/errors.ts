import { z } from "zod";

export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  unauthorized: 401,
  wrong_password: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_file: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorSchema = z
  .object({
    code: z.string(),
    /** Written for the user. */
    message: z.string(),
    /** The input at fault, so that a form can show the message beside it. */
    field: z.string().optional(),
    requestId: z.string().optional(),
  })
  .meta({ id: "Error" });
export type ErrorBody = z.infer<typeof errorSchema>;
