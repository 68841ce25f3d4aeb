import type { Formula, RuleType } from '../content/ruleSchema';
import { type ASTNode, listChildNodes } from './expressions';

export interface FormulaLeaf {
  source: string;
  /** JSON path from the formula's root. */
  path: (string | number)[];
  /** `bool` inside a condition; undefined where the leaf gives the rule's own value. */
  expectedType?: RuleType;
}

/** Lists the CEL expressions of `formula`. */
export const listLeaves = (
  formula: Formula,
  path: FormulaLeaf['path'] = [],
  expectedType?: RuleType
): FormulaLeaf[] => {
  if (typeof formula === 'string') return [{ source: formula, path, expectedType }];
  if ('all' in formula || 'any' in formula) {
    const [key, parts] = 'all' in formula ? ['all', formula.all] : ['any', formula.any];
    return parts.flatMap((part, index) => listLeaves(part, [...path, key, index], 'bool'));
  }
  if ('cases' in formula) {
    return [
      ...formula.cases.flatMap(({ when, then }, index) => [
        ...listLeaves(when, [...path, 'cases', index, 'when'], 'bool'),
        ...listLeaves(then, [...path, 'cases', index, 'then'], expectedType),
      ]),
      ...listLeaves(formula.otherwise, [...path, 'otherwise'], expectedType),
    ];
  }
  if ('value' in formula) {
    return [
      ...listLeaves(formula.value, [...path, 'value'], expectedType),
      ...listLeaves(formula.ifUnknown, [...path, 'ifUnknown'], expectedType),
    ];
  }
  return [];
};

export const listExpressionSources = (formula: Formula): string[] =>
  listLeaves(formula).map(leaf => leaf.source);

export const listCalledNames = (node: ASTNode): string[] => [
  ...(node.op === 'call' || node.op === 'rcall' ? [node.args[0]] : []),
  ...listChildNodes(node).flatMap(listCalledNames),
];
