import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

function toApiError(error: FastifyError): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) {
    return error;
  }
  if (statusCode === 413) {
    return new ApiError('too_large');
  }
  return statusCode < 500
    ? new ApiError('invalid_request', { message })
    : new ApiError('server_error', { cause: error });
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, message, statusCode, cause } = toApiError(error);
  if (cause) {
    request.log.error({ err: cause }, message);
  }
  return reply.status(statusCode).send({ code, message });
}
