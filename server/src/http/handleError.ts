import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ApiErrorBody } from '@form-kiosk/domain';
import { ApiError } from './ApiError';
import { serializeError } from './serializeError';

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, message, statusCode, retryAfterSeconds, cause } = convertToApiError(error);
  if (cause !== undefined) {
    request.log.error({ route: request.routeOptions.url, error: serializeError(cause) }, message);
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  const body: ApiErrorBody = { error: code, message, retryAfterSeconds };
  return reply.status(statusCode).send(body);
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message, { statusCode: error.statusCode });
  }
  return new ApiError('internal_error', 'Unexpected server error', { cause: error });
}
