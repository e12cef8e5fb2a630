export interface HttpRequest {
  method: 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  /** Sent as JSON. */
  body: unknown;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: unknown;
  retryAfterSec?: number;
}

/** Resolves null when no response arrives: the host is unreachable, too slow, or `signal` aborted. */
export type SendRequest = (request: HttpRequest) => Promise<HttpResponse | null>;
