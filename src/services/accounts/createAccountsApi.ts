import axios, {
  type AxiosRequestConfig,
  HttpStatusCode,
  isAxiosError,
} from 'axios';
import { createEmitter } from '../emitter';
import type { AccountsApi, UploadFile } from './AccountsApi';
import { AccountsApiError, convertAxiosError } from './AccountsApiError';
import type { paths } from './apiTypes.generated';

const DEFAULT_TIMEOUT_MS = 10_000;

interface AccountsApiOptions {
  /** Converts a file for a `FormData` other than React Native's. */
  createFilePart?(file: UploadFile): Promise<UploadFile | Blob>;
  timeoutMs?: number;
}

export function createAccountsApi(
  baseUrl: string,
  {
    createFilePart = async file => file,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  }: AccountsApiOptions = {},
): AccountsApi {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });
  const unauthorizedEmitter = createEmitter();
  let sessionToken: string | null = null;

  async function sendRequest<Body>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    url: keyof paths,
    data?: object,
    headers?: AxiosRequestConfig['headers'],
  ): Promise<Body> {
    const requestToken = sessionToken;
    const Authorization = requestToken && `Bearer ${requestToken}`;
    try {
      const response = await client.request<Body>({
        method,
        url,
        data,
        headers: { ...headers, Authorization },
      });
      return requireApiBody(response.data);
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      // A late 401 for an earlier session must not end the current one.
      const isCurrentToken = !!requestToken && requestToken === sessionToken;
      if (error.status === HttpStatusCode.Unauthorized && isCurrentToken) {
        unauthorizedEmitter.emit();
      }
      throw convertAxiosError(error);
    }
  }

  return {
    setSessionToken(token) {
      sessionToken = token;
    },
    onUnauthorized: unauthorizedEmitter.subscribe,

    signUp: body => sendRequest('POST', '/auth/signup', body),
    logIn: body => sendRequest('POST', '/auth/login', body),
    logOut: () => sendRequest('POST', '/auth/logout'),
    requestPasswordReset: body => sendRequest('POST', '/auth/reset', body),

    getAccount: () => sendRequest('GET', '/account'),
    changeEmail: body => sendRequest('PUT', '/account/email', body),
    changePassword: body => sendRequest('PUT', '/account/password', body),
    updatePlan: body => sendRequest('PUT', '/account/plan', body),
    deleteAccount: body => sendRequest('DELETE', '/account', body),

    async sendFeedback(message, attachment) {
      const formData = new FormData();
      formData.append('message', message);
      if (attachment) {
        const filePart = await createFilePart(attachment);
        formData.append('attachment', filePart as Blob);
      }
      await sendRequest('POST', '/feedback', formData, {
        'Content-Type': 'multipart/form-data',
      });
    },
  };
}

/** The API sends JSON or no body. Text is a proxy's page, even with a 200. */
function requireApiBody<Body>(body: Body): Body {
  if (typeof body === 'string' && body !== '') {
    throw new AccountsApiError('unexpected_response');
  }
  return body;
}
