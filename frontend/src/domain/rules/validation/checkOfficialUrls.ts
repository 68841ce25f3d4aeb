import type { Release } from '../../content/releaseSchema';
import { createError, type ValidationError } from './errorCodes';

/** Users type their credentials on these links, so an editor cannot point them anywhere else. */
const OFFICIAL_DOMAINS = [
  'actionlogement.fr',
  'ameli.fr',
  'anil.org',
  'caf.fr',
  'cnsa.fr',
  'francetravail.fr',
  'gouv.fr',
  'info-retraite.fr',
  'justice.fr',
  'lassuranceretraite.fr',
  'msa.fr',
  'pass.culture.fr',
  'service-public.fr',
  'urssaf.fr',
  'vacaf.org',
  'visale.fr',
];

const isOfficialUrl = (url: string): boolean => {
  const hostname = URL.canParse(url) ? new URL(url).hostname : '';
  return OFFICIAL_DOMAINS.some(domain => `.${hostname}`.endsWith(`.${domain}`));
};

export const checkOfficialUrls = (release: Release): ValidationError[] =>
  (['benefits', 'forms'] as const).flatMap(section =>
    Object.entries<{ officialUrl: string }>(release[section])
      .filter(([, { officialUrl }]) => !isOfficialUrl(officialUrl))
      .map(([itemId, { officialUrl: url }]) =>
        createError('unofficial_url', { section, itemId, path: ['officialUrl'] }, { url })
      )
  );
