import { create } from 'axios';

import type { KeyValueStorage } from '../services';
import { createAssistantService } from './assistantService';
import { createContentService } from './contentService';
import { createFormTemplateService } from './formTemplateService';

interface Dependencies {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  generateId: () => string;
}

const TIMEOUT_MS = 8000;

export const createApiServices = ({ apiUrl }: Dependencies) => {
  const httpClient = create({ baseURL: apiUrl, timeout: TIMEOUT_MS });

  return {
    content: createContentService(httpClient),
    formTemplates: createFormTemplateService(httpClient),
    assistant: createAssistantService(httpClient),
  };
};

export type ApiServices = ReturnType<typeof createApiServices>;
