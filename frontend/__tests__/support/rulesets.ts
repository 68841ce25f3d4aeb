import { readContentDirectory } from '../../scripts/content/readContentDirectory';
import { releaseSchema } from '../../src/domain/content/releaseSchema';
import { buildScenarioProfile } from '../../src/domain/rules/scenarios';

export const TODAY = '2027-01-10';

export const loadRelease = () => releaseSchema.parse(readContentDirectory());

export const buildProfile = (answers = {}) => buildScenarioProfile(answers, TODAY);

export const buildRule = (type, formula, overrides = {}) => ({
  type,
  label: 'Règle',
  formula,
  ...overrides,
});

export const buildParameter = (value, overrides = {}) => ({
  label: 'Paramètre',
  unit: 'eur_month',
  source: { label: 'Source' },
  values: [{ from: '2026-01-01', value }],
  ...overrides,
});

/** A monthly benefit whose rules are named `<code>_condition` and `<code>_payable`. */
export const buildBenefit = (
  code,
  { condition = 'true', payable = '100.0', ...overrides }: any = {}
) => ({
  title: code,
  summary: 'Résumé',
  payer: 'Caf',
  category: 'income',
  minEngineVersion: 1,
  period: 'monthly',
  estimate: 'formula',
  isAutomatic: false,
  conditions: [`${code}_condition`],
  amount: `${code}_payable`,
  steps: [],
  scenarios: [],
  notes: [],
  paymentTiming: 'Chaque mois.',
  procedureSteps: [{ title: 'Demander', description: 'En ligne.' }],
  documents: [],
  copyAnswers: [],
  deadlines: [],
  officialUrl: 'https://www.caf.fr/',
  sources: [{ label: 'Source' }],
  ...overrides,
  rules: {
    [`${code}_condition`]: buildRule('bool', condition),
    [`${code}_payable`]: buildRule('double', payable),
    ...overrides.rules,
  },
});

/** `benefits` maps each code to the options of `buildBenefit`. */
export const buildRelease = (benefits, overrides = {}): any => ({
  schemaVersion: 1,
  rulesetVersion: 'test',
  rulesetDate: TODAY,
  publishedAt: `${TODAY}T08:00:00Z`,
  parameters: {},
  ruleGroups: {},
  benefits: Object.fromEntries(
    Object.entries(benefits).map(([code, options]) => [code, buildBenefit(code, options)])
  ),
  sheets: {},
  dailyQuestions: {},
  forms: {},
  searchLists: {},
  ...overrides,
});

export const buildSheet = (overrides = {}) => ({
  title: 'Fiche',
  category: 'income',
  body: 'Texte.',
  sources: [{ label: 'Source' }],
  sourcesDate: TODAY,
  reviewedAt: null,
  keywords: [],
  sampleQuestions: [],
  relatedSheetIds: [],
  benefitCodes: [],
  ...overrides,
});
