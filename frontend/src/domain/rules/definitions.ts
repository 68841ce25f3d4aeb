import type { Benefit } from '../content/benefitSchema';
import type { Release } from '../content/releaseSchema';
import type { Formula, Parameter, Rule } from '../content/ruleSchema';
import { type Input, INPUTS } from './inputs';

/** Increase it when the app gains a field, a function or a formula form that content may use. */
export const ENGINE_VERSION = 1;

export const UPDATE_REQUIRED_REASON = 'Mettez l’application à jour pour estimer cette aide.';

export type Ruleset = Pick<Release, 'parameters' | 'ruleGroups' | 'benefits'>;

export interface RuleDefinition {
  kind: 'rule';
  section: 'ruleGroups' | 'benefits';
  itemId: string;
  rule: Rule;
}

/** What a name of the shared namespace stands for. */
export type Definition =
  { kind: 'input'; input: Input } | { kind: 'parameter'; parameter: Parameter } | RuleDefinition;

export const isSupported = (benefit: Pick<Benefit, 'minEngineVersion'>): boolean =>
  benefit.minEngineVersion <= ENGINE_VERSION;

/** Defines `<code>_is_claimed`, `<code>_eligible` and `<code>_amount`, which other benefits read. */
const createResultRules = (code: string, benefit: Benefit): Record<string, Rule> => {
  const guardFormula = (formula: Formula): Formula =>
    isSupported(benefit) ? formula : { unavailable: UPDATE_REQUIRED_REASON };
  return {
    [`${code}_is_claimed`]: { type: 'bool', label: `Demandée (${benefit.title})`, formula: 'true' },
    [`${code}_eligible`]: {
      type: 'bool',
      label: `Droit ouvert (${benefit.title})`,
      formula: guardFormula({ all: benefit.conditions }),
    },
    [`${code}_amount`]: {
      type: 'double',
      label: benefit.title,
      unit: benefit.period === 'monthly' ? 'eur_month' : 'eur',
      formula: guardFormula({
        cases: [{ when: `${code}_eligible`, then: benefit.amount ?? '0.0' }],
        otherwise: '0.0',
      }),
    },
  };
};

/** Calls `visit` for every name that the app or `ruleset` defines, duplicates included. */
export const visitDefinitions = (
  ruleset: Ruleset,
  visit: (name: string, definition: Definition) => void
): void => {
  const visitRules = (
    section: RuleDefinition['section'],
    itemId: string,
    rules: Record<string, Rule>
  ) => {
    for (const name in rules) {
      visit(name, { kind: 'rule', section, itemId, rule: rules[name] as Rule });
    }
  };

  INPUTS.forEach((input, name) => visit(name, { kind: 'input', input }));
  for (const [name, parameter] of Object.entries(ruleset.parameters)) {
    visit(name, { kind: 'parameter', parameter });
  }
  for (const [id, group] of Object.entries(ruleset.ruleGroups)) {
    visitRules('ruleGroups', id, group.rules);
  }
  for (const [code, benefit] of Object.entries(ruleset.benefits)) {
    visitRules('benefits', code, createResultRules(code, benefit));
    if (isSupported(benefit)) visitRules('benefits', code, benefit.rules);
  }
};

const definitionCache = new WeakMap<Ruleset, Map<string, Definition>>();

/** Indexes `ruleset` once; it must not be mutated afterwards. */
export const getDefinitions = (ruleset: Ruleset): ReadonlyMap<string, Definition> => {
  const cachedDefinitions = definitionCache.get(ruleset);
  if (cachedDefinitions) return cachedDefinitions;

  const definitions = new Map<string, Definition>();
  visitDefinitions(ruleset, (name, definition) => definitions.set(name, definition));
  definitionCache.set(ruleset, definitions);
  return definitions;
};

export const describeDefinition = (definition: Definition): Pick<Rule, 'label' | 'unit'> => {
  if (definition.kind === 'input') return definition.input;
  return definition.kind === 'parameter' ? definition.parameter : definition.rule;
};
