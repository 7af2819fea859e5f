import { errorReplySchema, isErrorCode, refreshReplySchema } from '@lahira/domain';
import axios, { type AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { jwtDecode } from 'jwt-decode';
import type { z } from 'zod';
import { AppError } from '@errors/AppError';
import type { DeviceServices } from '@services/deviceServices';
import { isServerFailure } from '@utils/isServerFailure';

export type ApiClient = AxiosInstance;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export const TIME_OUT = 20_000;

function toAppError(error: AxiosError | AppError): AppError {
  // A refresh that failed before the call has its own code already.
  if (error instanceof AppError) {
    return error;
  }
  const { response } = error;
  const reply = errorReplySchema.safeParse(response?.data).data;
  if (reply) {
    return new AppError(isErrorCode(reply.code) ? reply.code : 'needs_update', error);
  }
  if (response && isServerFailure(response.status)) {
    return new AppError('unavailable', error);
  }
  // Any other page, such as a Wi-Fi login page, means that we are offline.
  return new AppError('unreachable', error);
}

export async function parseReply<Reply>(
  schema: z.ZodType<Reply>,
  request: Promise<AxiosResponse>,
): Promise<Reply> {
  const reply = schema.safeParse((await request).data);
  if (!reply.success) {
    // Our own shape with a value that is not known comes from a newer server.
    const isNewer = reply.error.issues.every(
      ({ code }) => code !== 'invalid_type' && code !== 'custom',
    );
    throw new AppError(isNewer ? 'needs_update' : 'unreachable', reply.error);
  }
  return reply.data;
}

export async function expectNoContent(request: Promise<AxiosResponse>): Promise<void> {
  if ((await request).status !== 204) {
    throw new AppError('unreachable');
  }
}

export function createPublicClient(apiUrl: string, signal?: AbortSignal): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIME_OUT,
    signal,
    headers: { Accept: false },
  });
  client.interceptors.response.use(undefined, (error: AxiosError) =>
    Promise.reject(toAppError(error)),
  );
  return client;
}

/** Refuses every call before it reaches the network. */
export function createPracticeClient(): ApiClient {
  return axios.create({ adapter: () => Promise.reject(new AppError('in_practice')) });
}

/** Bound to one session, so that a call still under way can never go out as the next user. */
export function createSessionClient(
  { apiUrl, now }: DeviceServices,
  tokens: Tokens,
  signal?: AbortSignal,
): ApiClient {
  const withoutToken = createPublicClient(apiUrl, signal);
  const client = createPublicClient(apiUrl, signal);
  let { accessToken } = tokens;

  async function refresh(): Promise<void> {
    const request = withoutToken.post('/auth/refresh', { refreshToken: tokens.refreshToken });
    ({ accessToken } = await parseReply(refreshReplySchema, request));
  }

  client.interceptors.request.use(async (request) => {
    if (jwtDecode<{ exp: number }>(accessToken).exp * 1000 <= now()) {
      await refresh();
    }
    request.headers.setAuthorization(`Bearer ${accessToken}`);
    return request;
  });

  // A phone whose clock is slow learns of the expiry only from the server.
  client.interceptors.response.use(undefined, async (failure: AppError) => {
    if (failure.code !== 'token_expired') {
      throw failure;
    }
    await refresh();
    const { config } = failure.cause as AxiosError;
    return withoutToken({
      ...config,
      headers: { ...config?.headers, Authorization: `Bearer ${accessToken}` },
    });
  });
  return client;
}
