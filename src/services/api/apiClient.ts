import { v4 as createRandomUuid } from 'uuid';
import { z } from 'zod';
import { createTaskQueue } from '../../utils/taskQueue';
import type { SecureStore } from '../device/SecureStore';
import type { HttpRequest, HttpResponse, SendRequest } from './http';
import type { components, paths } from './schema.generated';

const INSTALL_TOKEN_NAME = 'installToken';

export type ApiSchemas = components['schemas'];

type ApiRequest = Omit<HttpRequest, 'url' | 'headers'> & Partial<Pick<HttpRequest, 'headers'>>;

/** Calls the Ironsage server as this install. */
export type ApiClient = (path: keyof paths, request: ApiRequest) => ReturnType<SendRequest>;

const errorBodySchema = z.object({ code: z.string() });

/** Returns undefined for a success, and for an error that a proxy wrote. */
export function getErrorCode(response: HttpResponse | null): ApiSchemas['ErrorCode'] | undefined {
  // Callers handle a code from a newer server as they handle undefined.
  return errorBodySchema.safeParse(response?.body).data?.code as
    ApiSchemas['ErrorCode'] | undefined;
}

export function createApiClient(
  baseUrl: string,
  secureStore: SecureStore,
  sendRequest: SendRequest,
): ApiClient {
  // Two first requests at once must not create two tokens.
  const runTask = createTaskQueue();

  async function getInstallToken(): Promise<string> {
    const savedToken = await secureStore.getSecret(INSTALL_TOKEN_NAME);
    if (savedToken) {
      return savedToken;
    }
    const token = createRandomUuid();
    await secureStore.setSecret(INSTALL_TOKEN_NAME, token);
    return token;
  }

  return async (path, request) => {
    const headers = {
      ...request.headers,
      Authorization: `Bearer ${await runTask(getInstallToken)}`,
    };
    return sendRequest({ ...request, url: baseUrl + path, headers });
  };
}
