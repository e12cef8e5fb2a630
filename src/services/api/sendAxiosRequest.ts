import axios from 'axios';
import type { HttpRequest, HttpResponse } from './http';

export async function sendAxiosRequest({
  body,
  timeoutMs,
  ...request
}: HttpRequest): Promise<HttpResponse | null> {
  try {
    const { status, data, headers } = await axios.request<unknown>({
      ...request,
      data: body,
      timeout: timeoutMs,
      validateStatus: null,
      // React Native sends and stores cookies by default.
      withCredentials: false,
    });
    return { status, body: data, retryAfterSec: Number(headers['retry-after']) || undefined };
  } catch (error) {
    if (axios.isAxiosError(error)) {
      return null;
    }
    throw error;
  }
}
