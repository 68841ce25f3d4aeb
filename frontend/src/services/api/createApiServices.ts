import { createAssistantService } from './assistantService';
import { createAuthService } from './authService';
import { createContentService } from './contentService';
import { createCredentials, type CredentialDependencies } from './credentials';
import { createEntitlementService } from './entitlementService';
import { createFormTemplateService } from './formTemplateService';
import { createHttpClient } from './httpClient';
import { createUpdatesService } from './updatesService';

interface Dependencies extends CredentialDependencies {
  apiUrl: string;
}

export const createApiServices = ({ apiUrl, ...credentialDependencies }: Dependencies) => {
  const credentials = createCredentials(credentialDependencies);
  const httpClient = createHttpClient(apiUrl, credentials);
  // The form that a phone downloads says which benefit it claims, so content is fetched anonymously.
  const anonymousClient = createHttpClient(apiUrl);

  return {
    content: createContentService(anonymousClient),
    formTemplates: createFormTemplateService(anonymousClient),
    assistant: createAssistantService(httpClient),
    auth: createAuthService(httpClient, credentials),
    entitlements: createEntitlementService(httpClient),
    updates: createUpdatesService(apiUrl, credentials),
  };
};

export type ApiServices = ReturnType<typeof createApiServices>;
