import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });

/** An expected failure. The app shows `message` and `fieldErrors` to its user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createNotFoundError(subject: string): HttpError {
  return new HttpError(404, 'not_found', `This ${subject} was not found.`);
}

export function createValidationError(fieldErrors: Record<string, string>): HttpError {
  return new HttpError(400, 'invalid_input', Object.values(fieldErrors)[0] ?? 'Invalid input.', fieldErrors);
}

/** Express and its body parser mark a malformed request with a 4xx `status`. */
const malformedRequestSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertToHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const { data } = malformedRequestSchema.safeParse(error);
  return data && new HttpError(data.status, 'malformed_request', `Malformed request: ${data.message}`);
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);
  const httpError = convertToHttpError(error);
  if (!httpError) request.log.error({ err: error }, 'Request handler threw');
  const { status, code, message, fieldErrors } =
    httpError ?? new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again.');
  response.status(status).set('Cache-Control', 'private, no-store').type('json').json({ code, message, fieldErrors });
};
