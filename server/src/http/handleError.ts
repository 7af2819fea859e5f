import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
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
  const { code, message, statusCode, cause } = toApiError(error);
  if (cause) {
    request.log.error({ err: cause }, message);
  }
  return reply.status(statusCode).send({ code, message });
}
