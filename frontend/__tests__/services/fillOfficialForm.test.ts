import { ApiError } from '../../src/services/api/apiError';
import { fillOfficialForm, loadTemplate } from '../../src/services/fillOfficialForm';
import { computeSha256 } from '../support/formFixtures';

const TEMPLATE_BYTES = Uint8Array.from([1, 2, 3]);
const OTHER_BYTES = Uint8Array.from([1, 2]);
const FORM = { id: 'cerfa', template: { sha256: computeSha256(TEMPLATE_BYTES) } };
const PLAN = { answers: [], blankFields: [] };

const createServices = (fetchTemplate = async () => TEMPLATE_BYTES) => {
  const cache = new Map();
  return {
    cache,
    formTemplates: { fetchTemplate: jest.fn(fetchTemplate) },
    documents: {
      computeSha256: async bytes => computeSha256(bytes),
      readCachedTemplate: async sha256 => cache.get(sha256) ?? null,
      cacheTemplate: async (sha256, bytes) => void cache.set(sha256, bytes),
    },
  };
};

it('downloads a template once', async () => {
  const services = createServices();

  await loadTemplate(services, FORM);
  const bytes = await loadTemplate(services, FORM);

  expect(bytes).toEqual(TEMPLATE_BYTES);
  expect(services.formTemplates.fetchTemplate).toHaveBeenCalledTimes(1);
});

it('replaces a truncated cache entry', async () => {
  const services = createServices();
  services.cache.set(FORM.template.sha256, OTHER_BYTES);

  await loadTemplate(services, FORM);

  expect(services.cache.get(FORM.template.sha256)).toEqual(TEMPLATE_BYTES);
});

it('uses a template that cannot be cached', async () => {
  const services = createServices();
  services.documents.cacheTemplate = () => Promise.reject(new Error('disk full'));

  await expect(loadTemplate(services, FORM)).resolves.toEqual(TEMPLATE_BYTES);
});

it.each([
  ['unusable', async () => OTHER_BYTES],
  ['unpublished', async () => null],
  ['offline', () => Promise.reject(new ApiError('connection_needed'))],
])('falls back with the reason %s and caches nothing', async (expectedReason, fetchTemplate) => {
  const services = createServices(fetchTemplate);

  const result = await fillOfficialForm(services, FORM, PLAN);

  expect(result).toBe(expectedReason);
  expect(services.cache.size).toBe(0);
});
