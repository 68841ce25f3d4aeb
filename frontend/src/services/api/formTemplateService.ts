import type { AxiosInstance } from 'axios';

/** The largest form is close to 3 MB. */
const DOWNLOAD_TIMEOUT_MS = 45_000;

export const createFormTemplateService = (httpClient: AxiosInstance) => ({
  /** Resolves to the unverified file, or to null when the server has no copy with `sha256`. */
  async fetchTemplate(formId: string, sha256: string): Promise<Uint8Array | null> {
    const response = await httpClient.get<ArrayBuffer>(`/content/forms/${formId}`, {
      params: { sha256 },
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
      validateStatus: status => status === 200 || status === 404,
    });
    return response.status === 404 ? null : new Uint8Array(response.data);
  },
});
