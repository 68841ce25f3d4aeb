import type { Formula, ParameterValue } from '../../content/ruleSchema';
import {
  type Definition,
  getDefinitions,
  type RuleDefinition,
  type Ruleset,
  visitDefinitions,
} from '../definitions';
import { createTypeChecker, parseExpression } from '../expressions';
import { listExpressionSources, listLeaves } from '../formulaTree';
import type { InputType } from '../inputs';
import { checkExpression } from './checkExpression';
import { createError, type ErrorLocation, type ValidationError } from './errorCodes';

const CEL_TYPES: Record<InputType, string> = {
  bool: 'bool',
  double: 'double',
  string: 'string',
  numbers: 'list<double>',
  strings: 'list<string>',
  children: 'list<map<string, double>>',
};

export const getValueType = (value: ParameterValue | undefined): string =>
  Array.isArray(value) ? `list<${getValueType(value[0])}>` : 'double';

export const getCelType = (definition: Definition): string => {
  if (definition.kind === 'parameter') return getValueType(definition.parameter.values[0]?.value);
  return CEL_TYPES[definition.kind === 'input' ? definition.input.type : definition.rule.type];
};

export const locateRule = (ruleName: string, definition: RuleDefinition): ErrorLocation => ({
  section: definition.section,
  itemId: definition.itemId,
  ruleName,
});

const tryParseExpression = (source: string) => {
  try {
    return parseExpression(source);
  } catch {
    // The type checker reports the syntax error, with its position.
    return undefined;
  }
};

export const listDependencies = (definition: Definition | undefined): string[] =>
  definition?.kind === 'rule'
    ? listExpressionSources(definition.rule.formula).flatMap(
        source => tryParseExpression(source)?.names ?? []
      )
    : [];

const yieldsJunction = (formula: Formula): boolean => {
  if (typeof formula === 'string') return false;
  if ('cases' in formula) {
    return [...formula.cases.map(({ then }) => then), formula.otherwise].some(yieldsJunction);
  }
  if ('value' in formula) return [formula.value, formula.ifUnknown].some(yieldsJunction);
  return 'all' in formula || 'any' in formula;
};

export const checkDuplicateNames = (ruleset: Ruleset): ValidationError[] => {
  const names = new Set<string>();
  const errors: ValidationError[] = [];
  visitDefinitions(ruleset, (name, definition) => {
    if (names.has(name)) {
      const location: ErrorLocation =
        definition.kind === 'rule'
          ? locateRule(name, definition)
          : { section: 'parameters', itemId: name };
      errors.push(createError('duplicate_name', location, { name }));
    }
    names.add(name);
  });
  return errors;
};

export const checkFormulas = (ruleset: Ruleset): ValidationError[] => {
  const definitions = getDefinitions(ruleset);
  const checkType = createTypeChecker(
    [...definitions].map(([name, definition]) => [name, getCelType(definition)])
  );

  const checkLeaf = (source: string, expected: string, location: ErrorLocation) => {
    const expression = tryParseExpression(source);
    const errors = [
      ...(expression?.names ?? [])
        .filter(name => !definitions.has(name))
        .map(name => {
          const start = source.search(new RegExp(`\\b${name}\\b`));
          const range = { start, end: start + name.length };
          return createError('unknown_name', { ...location, range }, { name });
        }),
      ...(expression ? checkExpression(expression.ast, ruleset, location) : []),
    ];
    if (errors.length > 0) return errors;

    const result = checkType(source);
    if ('message' in result) {
      const details = { expression: source, message: result.message };
      return [createError('invalid_expression', { ...location, range: result.range }, details)];
    }
    return result.type === expected
      ? []
      : [createError('type_mismatch', location, { expected, actual: result.type })];
  };

  return (['ruleGroups', 'benefits'] as const).flatMap(section =>
    Object.entries(ruleset[section]).flatMap(([itemId, { rules }]) =>
      Object.entries(rules).flatMap(([ruleName, { type, formula }]) => {
        const path = ['rules', ruleName, 'formula'];
        const location = { section, itemId, ruleName, path };
        if (type !== 'bool' && yieldsJunction(formula)) {
          return [createError('type_mismatch', location, { expected: type, actual: 'bool' })];
        }
        return listLeaves(formula, path).flatMap(leaf =>
          checkLeaf(leaf.source, CEL_TYPES[leaf.expectedType ?? type], {
            ...location,
            path: leaf.path,
          })
        );
      })
    )
  );
};

export const checkCycles = (ruleset: Ruleset): ValidationError[] => {
  const definitions = getDefinitions(ruleset);
  const finishedNames = new Set<string>();
  const errors: ValidationError[] = [];

  const visitName = (name: string, ancestors: string[]): void => {
    const definition = definitions.get(name);
    if (definition?.kind !== 'rule' || finishedNames.has(name)) return;
    if (ancestors.includes(name)) {
      const cycle = [...ancestors.slice(ancestors.indexOf(name)), name].join(' → ');
      errors.push(createError('cycle', locateRule(name, definition), { cycle }));
      return;
    }
    for (const dependency of new Set(listDependencies(definition))) {
      visitName(dependency, [...ancestors, name]);
    }
    finishedNames.add(name);
  };

  for (const name of definitions.keys()) visitName(name, []);
  return errors;
};
