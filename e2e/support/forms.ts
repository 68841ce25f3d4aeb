import { readFile } from 'node:fs/promises';

import { computeSha256, createPdfForTemplate } from '../../frontend/__tests__/support/formFixtures';
import bundledRelease from '../../frontend/src/generated/bundledRelease.json';
import { openApp, pressButton } from './app';
import { createProfileStores, TENANT } from './profiles';
import { openResults } from './questionnaire';

const FORM_ID = 'cerfa_14069';
const TEMPLATE_URL = `**/content/forms/${FORM_ID}?*`;

export const createFixturePdf = () => createPdfForTemplate(bundledRelease.forms[FORM_ID]);

export const serveTemplate = (page, bytes) =>
  page.route(TEMPLATE_URL, route => route.fulfill({ body: Buffer.from(bytes) }));

export const disconnectTemplate = page => page.route(TEMPLATE_URL, route => route.abort());

/** Serves `bytes`, and a release that pins the map of the social housing form to their hash. */
export const publishTemplate = async (page, bytes) => {
  const release = structuredClone(bundledRelease);
  release.rulesetVersion = 'fixture';
  release.publishedAt = '2099-01-01T00:00:00Z';
  release.forms[FORM_ID].sha256 = computeSha256(bytes);
  release.forms[FORM_ID].cerfaNumber = 'de test';
  await page.route('**/content?*', route => route.fulfill({ json: release }));
  await serveTemplate(page, bytes);
};

export const openBenefitWithTemplate = async (page, bytes, answers) => {
  await publishTemplate(page, bytes);
  const profile = { ...TENANT, situations: ['social_housing_search'], ...answers };
  await openApp(page, { stores: createProfileStores(profile) });
  await openResults(page);
  await pressButton(page, /^Logement social/);
  await page.getByText('Cerfa de test').waitFor();
};

/** Resolves to the content of the file that `action` shares. */
export const captureSharedFile = async (page, action) => {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return readFile(await download.path());
};

export const pressFillButton = page => pressButton(page, 'Remplir le formulaire officiel');

export const exportForm = page => captureSharedFile(page, () => pressFillButton(page));
