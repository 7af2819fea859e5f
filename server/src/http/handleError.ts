import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

/** PostgreSQL's code for a lock that was not granted within `lock_timeout`. */
const LOCK_NOT_AVAILABLE = '55P03';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === LOCK_NOT_AVAILABLE) {
    return new ApiError('unavailable', { cause: error });
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    return new ApiError('too_large');
  }
  if (statusCode < 500) {
    return new ApiError('invalid_request', { message });
  }
  return new ApiError('server_error', { cause: error });
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, message, statusCode, cause, fields } = toApiError(error);
  if (cause) {
    request.log.error({ err: cause }, message);
  }
  return reply.status(statusCode).send({ code, message, ...fields });
}
