import { isConnectionFailure } from './database.js';

/** A refusal that is sent to the client as `{ error: { code, message, ...details } }`. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** Also the answer for another user's row, so that its existence is not revealed. */
export const createNotFoundError = (noun) =>
  new ApiError(404, 'not_found', `That ${noun} was not found.`);

export const createConflictError = (code, message) => new ApiError(409, code, message);

/** `fields` maps each invalid field to its cause, so a form can show it beside the field. */
export function createInputError(fields) {
  const message = Object.entries(fields)
    .map(([field, cause]) => `${field}: ${cause}`)
    .join(' ');
  return new ApiError(400, 'invalid_input', message, { fields });
}

const BODY_PARSER_ERRORS = {
  'entity.too.large': ['too_large', 'The request body is larger than 1 MB.'],
  'entity.parse.failed': ['invalid_json', 'The request body is not valid JSON.'],
};

/** Converts anything thrown by a handler to an ApiError, and logs what was unexpected. */
export function toApiError(error, logger) {
  if (error instanceof ApiError) return error;
  if (error.status >= 400 && error.status < 500) {
    const [code, message] = BODY_PARSER_ERRORS[error.type] ?? ['bad_request', error.message];
    return new ApiError(error.status, code, message);
  }
  logger.error({ err: error }, 'request failed');
  if (isConnectionFailure(error)) {
    return new ApiError(503, 'unavailable', 'The service is unavailable. Try again shortly.');
  }
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}
