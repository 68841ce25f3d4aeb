import type { AxiosInstance } from 'axios';

export const createFormTemplateService = (_httpClient: AxiosInstance) => ({});
