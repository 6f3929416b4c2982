import { CommandError, type ErrorCode } from '@kezek/domain';
import { z } from 'zod';
import type { TaskServiceConnection } from '../taskServiceConnection';

const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_PAGE_SIZE = 100;

type ErrorCodesByStatus = Partial<Record<number, ErrorCode>>;

/** Any other failure means that the service is unavailable. */
const DEFAULT_ERROR_CODES: ErrorCodesByStatus = {
  401: 'task_service_not_connected',
  403: 'task_change_refused',
  404: 'not_found',
  412: 'task_account_not_linked',
  422: 'task_input_rejected',
};

interface RequestOptions {
  method?: 'POST' | 'PUT';
  query?: Record<string, string>;
  /** A Buffer is sent as a file, and anything else as JSON. */
  body?: object;
  errorCodes?: ErrorCodesByStatus;
}

/** Redmine's REST API. No error that it throws quotes a response body, because a body can contain an API key. */
export class RedmineClient {
  private readonly baseUrl: string;
  private readonly headers: Record<string, string>;

  /** With a null `login`, requests run as the administrator who owns the API key. */
  constructor({ baseUrl, apiKey }: TaskServiceConnection, login: string | null) {
    this.baseUrl = baseUrl.replace(/\/+$/, '');
    this.headers = { 'X-Redmine-API-Key': apiKey, ...(login !== null && { 'X-Redmine-Switch-User': login }) };
  }

  /** Returns the response body. */
  async sendRequest(path: string, options: RequestOptions = {}): Promise<Buffer> {
    const { status, bytes } = await this.fetchResponse(path, options).catch((error: Error) => {
      throw new CommandError('task_service_unavailable', `Redmine sent no response for ${path}: ${error.name}.`);
    });

    if (status >= 300) {
      const code = options.errorCodes?.[status] ?? DEFAULT_ERROR_CODES[status] ?? 'task_service_unavailable';
      throw new CommandError(code, `Redmine responded with status ${status} for ${path}.`);
    }
    return bytes;
  }

  async requestJson<Data>(path: string, schema: z.ZodType<Data>, options?: RequestOptions): Promise<Data> {
    const bytes = await this.sendRequest(path, options);

    try {
      return schema.parse(JSON.parse(bytes.toString()));
    } catch {
      throw new CommandError('task_service_unavailable', `The response for ${path} is not the expected JSON.`);
    }
  }

  /** Reads successive pages of the array `listName`, up to `maxCount` items. */
  async requestList<Item>(
    path: string,
    listName: string,
    itemSchema: z.ZodType<Item>,
    { maxCount, ...options }: RequestOptions & { maxCount: number },
  ): Promise<Item[]> {
    const pageSchema = z.object({ [listName]: z.array(itemSchema) }).transform((page) => page[listName] ?? []);
    const items: Item[] = [];

    while (items.length < maxCount) {
      const query = { ...options.query, limit: String(MAX_PAGE_SIZE), offset: String(items.length) };
      const page = await this.requestJson(path, pageSchema, { ...options, query });
      items.push(...page);
      if (page.length < MAX_PAGE_SIZE) break;
    }
    return items.slice(0, maxCount);
  }

  private async fetchResponse(
    path: string,
    { method, query, body }: RequestOptions,
  ): Promise<{ status: number; bytes: Buffer }> {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(`${this.baseUrl}${path}?${new URLSearchParams(query)}`, {
      method,
      headers: { ...this.headers, 'Content-Type': isFile ? 'application/octet-stream' : 'application/json' },
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
      // Following a redirect would send the API key to its target.
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
  }
}
