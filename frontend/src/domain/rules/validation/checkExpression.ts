import { getField } from '../../profile/registry';
import type { Ruleset } from '../definitions';
import { type ASTNode, CALLABLE_NAMES, isListMacro, listChildNodes } from '../expressions';
import { CHILD_PROPERTIES, INPUTS } from '../inputs';
import { createError, type ErrorLocation, type ValidationError } from './errorCodes';

const ORDER_OPERATORS = ['<', '<=', '>', '>='];
const SHORT_CIRCUIT_OPERATORS = ['&&', '||', '?:'];

const listAllowedValues = (name: string, ruleset: Ruleset): string[] | undefined => {
  const fieldName = INPUTS.get(name)?.field;
  const field = fieldName && getField(fieldName);
  if (field?.type === 'benefits') return Object.keys(ruleset.benefits);
  return field && 'options' in field ? Object.keys(field.options) : undefined;
};

const listStringLiterals = (node: ASTNode): string[] => {
  if (node.op === 'list') return node.args.flatMap(listStringLiterals);
  return node.op === 'value' && typeof node.args === 'string' ? [node.args] : [];
};

/** Finds the strings that are compared with a choice field but are not among its values. */
const findUnknownOptions = (operands: ASTNode[], ruleset: Ruleset) => {
  const name = operands.find(operand => operand.op === 'id')?.args;
  const allowedValues = typeof name === 'string' && listAllowedValues(name, ruleset);
  if (!allowedValues) return [];
  return operands
    .flatMap(listStringLiterals)
    .filter(value => !allowedValues.includes(value))
    .map(value => ({ name, value }));
};

const isIntegerAllowed = (node: ASTNode, parent?: ASTNode): boolean =>
  parent !== undefined &&
  (ORDER_OPERATORS.includes(parent.op) || (parent.op === '[]' && parent.args[1] === node));

/** Rejects what CEL accepts but would evaluate differently from what the editor means. */
export const checkExpression = (
  root: ASTNode,
  ruleset: Ruleset,
  expressionLocation: ErrorLocation
): ValidationError[] => {
  const errors: ValidationError[] = [];
  const expression = root.input;

  const visitNode = (node: ASTNode, isInMacro: boolean, parent?: ASTNode): void => {
    const location = { ...expressionLocation, range: { start: node.start, end: node.end } };
    if (SHORT_CIRCUIT_OPERATORS.includes(node.op) && !isInMacro) {
      errors.push(createError('forbidden_operator', location, { expression, operator: node.op }));
    }
    if (node.op === 'value' && typeof node.args === 'bigint' && !isIntegerAllowed(node, parent)) {
      const literal = String(node.args);
      const details = { expression, literal, suggestion: `${literal}.0` };
      errors.push(createError('integer_literal', location, details));
    }
    if ((node.op === 'call' || node.op === 'rcall') && !CALLABLE_NAMES.has(node.args[0])) {
      errors.push(createError('unknown_function', location, { expression, name: node.args[0] }));
    }
    if (node.op === '.' && !CHILD_PROPERTIES.some(property => property === node.args[1])) {
      errors.push(createError('unknown_property', location, { expression, name: node.args[1] }));
    }
    if (node.op === '==' || node.op === '!=' || node.op === 'in') {
      for (const option of findUnknownOptions(node.args, ruleset)) {
        errors.push(createError('unknown_option', location, { expression, ...option }));
      }
    }
    for (const child of listChildNodes(node)) {
      visitNode(child, isInMacro || (isListMacro(node) && child !== node.args[1]), node);
    }
  };

  visitNode(root, false);
  return errors;
};
