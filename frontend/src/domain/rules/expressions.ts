import { type ASTNode, Environment } from '@marcbachmann/cel-js';

export type { ASTNode };

export interface Expression {
  ast: ASTNode;
  /** The fields, parameters and rules that the expression reads. */
  names: string[];
  run: (values: Map<string, unknown>) => unknown;
}

export type TypeCheck =
  { type: string } | { message: string; range: { start: number; end: number } | undefined };

const LIMITS = { maxAstNodes: 500, maxDepth: 40 };
const LIST_MACROS = ['all', 'exists', 'exists_one', 'filter', 'map'];

/** Removes binary noise, so that `1.15 * 100.0` floors to 115 and not to 114. */
const removeNoise = (value: number): number => Math.round(value * 1e6) / 1e6;

const roundToDecimals = (value: number, decimalCount: number): number =>
  Math.round(removeNoise(value * 10 ** decimalCount)) / 10 ** decimalCount;

export const roundToCent = (euros: number): number => roundToDecimals(euros, 2);

const FUNCTIONS: Record<string, (...operands: never[]) => number> = {
  'min(double, double): double': Math.min,
  'max(double, double): double': Math.max,
  'count(list): double': (list: unknown[]) => list.length,
  'floor(double): double': (value: number) => Math.floor(removeNoise(value)),
  'round(double): double': (value: number) => roundToDecimals(value, 0),
  'round(double, double): double': roundToDecimals,
  'ceil_to_multiple(double, double): double': (value: number, step: number) =>
    Math.ceil(removeNoise(value / step)) * step,
};

/** Everything that an expression may call. `int` converts a number into a list index. */
export const CALLABLE_NAMES = new Set([
  ...Object.keys(FUNCTIONS).map(signature => signature.slice(0, signature.indexOf('('))),
  ...LIST_MACROS,
  'int',
]);

const createEnvironment = (unlistedVariablesAreDyn: boolean): Environment => {
  const environment = new Environment({ unlistedVariablesAreDyn, limits: LIMITS });
  for (const [signature, handler] of Object.entries(FUNCTIONS)) {
    environment.registerFunction(signature, handler as (...operands: unknown[]) => number);
  }
  return environment;
};

export const isListMacro = (node: ASTNode): node is Extract<ASTNode, { op: 'rcall' }> =>
  node.op === 'rcall' && LIST_MACROS.includes(node.args[0]);

export const listChildNodes = (node: ASTNode): ASTNode[] => {
  switch (node.op) {
    case 'value':
    case 'id':
      return [];
    case '!_':
    case '-_':
      return [node.args];
    case '.':
    case '.?':
      return [node.args[0]];
    case 'call':
      return node.args[1];
    case 'rcall':
      return [node.args[1], ...node.args[2]];
    case 'map':
      return node.args.flat();
    default:
      return node.args;
  }
};

const collectNames = (node: ASTNode, boundNames: unknown[], names: Set<string>): void => {
  if (node.op === 'id') {
    if (!boundNames.includes(node.args)) names.add(node.args);
  } else if (isListMacro(node)) {
    const [, list, [variable, ...body]] = node.args;
    collectNames(list, boundNames, names);
    for (const child of body) collectNames(child, [...boundNames, variable?.args], names);
  } else {
    for (const child of listChildNodes(node)) collectNames(child, boundNames, names);
  }
};

/**
 * Returns the previous result while the values of `names` are unchanged, as most are between two
 * wages of a curve or two edits of the profile. CEL expressions have no side effect.
 */
const memoizeLastRun = (names: string[], run: Expression['run']): Expression['run'] => {
  const lastOperands: unknown[] = [];
  let lastResult: unknown;

  return values => {
    for (let index = 0; index < names.length; index++) {
      const operand = values.get(names[index] as string);
      if (operand !== lastOperands[index]) {
        lastOperands[index] = operand;
        lastResult = undefined;
      }
    }
    return (lastResult ??= run(values));
  };
};

let runtimeEnvironment: Environment | undefined;
const expressionCache = new Map<string, Expression>();

/** Parses `source` on first use. Throws on a syntax error. */
export const parseExpression = (source: string): Expression => {
  let expression = expressionCache.get(source);
  if (expression === undefined) {
    runtimeEnvironment ??= createEnvironment(true);
    const run = runtimeEnvironment.parse(source);
    const nameSet = new Set<string>();
    collectNames(run.ast, [], nameSet);
    const names = [...nameSet];
    expression = { ast: run.ast, names, run: memoizeLastRun(names, run) };
    expressionCache.set(source, expression);
  }
  return expression;
};

/** `variableTypes` maps each name to its CEL type. */
export const createTypeChecker = (
  variableTypes: Iterable<[string, string]>
): ((source: string) => TypeCheck) => {
  const environment = createEnvironment(false);
  for (const [name, type] of variableTypes) environment.registerVariable(name, type);
  return source => {
    const { type, error } = environment.check(source);
    return error ? { message: error.summary, range: error.range } : { type: String(type) };
  };
};
