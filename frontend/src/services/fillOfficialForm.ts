import type { FilledForm } from '../domain/forms/fillForm';
import type { FormPlan, OfferedForm } from '../domain/forms/planForm';
import { ApiError } from './api/apiError';
import type { Services } from './services';

type FormServices = Pick<Services, 'documents' | 'formTemplates'>;

/** `unpublished`: the server has no verified copy. `unusable`: a wrong hash or an unreadable PDF. */
export type FallbackReason = 'offline' | 'unpublished' | 'unusable';

/** Resolves to the verified blank form, downloading it only if the cache lacks it. */
export const loadTemplate = async (
  { documents, formTemplates }: FormServices,
  { id, template: { sha256 } }: OfferedForm
): Promise<Uint8Array | null> => {
  // The cache only saves a download: an unreadable entry or a full disk must not stop the claim.
  const cachedBytes = await documents.readCachedTemplate(sha256).catch(() => null);
  if (cachedBytes && (await documents.computeSha256(cachedBytes)) === sha256) return cachedBytes;

  const bytes = await formTemplates.fetchTemplate(id, sha256);
  if (bytes === null) return null;

  const actualSha256 = await documents.computeSha256(bytes);
  if (actualSha256 !== sha256) {
    throw new Error(`template ${id} has sha256 ${actualSha256}, expected ${sha256}`);
  }
  await documents.cacheTemplate(sha256, bytes).catch(() => {});
  return bytes;
};

/** Resolves to the filled PDF, or to the reason why the answer sheet must replace it. */
export const fillOfficialForm = async (
  services: FormServices,
  form: OfferedForm,
  plan: FormPlan
): Promise<FilledForm | FallbackReason> => {
  try {
    const templateBytes = await loadTemplate(services, form);
    if (templateBytes === null) return 'unpublished';

    const [{ fillForm }, fontBytes] = await Promise.all([
      import('../domain/forms/fillForm'),
      services.documents.loadFont(),
    ]);
    return await fillForm(templateBytes, fontBytes, plan);
  } catch (error) {
    return error instanceof ApiError ? 'offline' : 'unusable';
  }
};
