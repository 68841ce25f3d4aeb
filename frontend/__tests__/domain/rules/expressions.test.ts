import { parseExpression } from '../../../src/domain/rules/expressions';

const runExpression = (source, values) =>
  parseExpression(source).run(new Map(Object.entries(values)));

it('computes again when an operand changes', () => {
  runExpression('first + second', { first: 1, second: 2 });

  expect(runExpression('first + second', { first: 1, second: 5 })).toBe(6);
});

it('does not return the previous result for operands that failed', () => {
  runExpression('first * second', { first: 1, second: 2 });
  const runInvalid = () => runExpression('first * second', { first: 1, second: 'text' });

  expect(runInvalid).toThrow('no such overload');
  expect(runInvalid).toThrow('no such overload');
});
