import { z } from 'zod';

import { type Release, releaseSchema } from '../content/releaseSchema';
import { getDefinitions, isSupported } from './definitions';
import { CALLABLE_NAMES, parseExpression } from './expressions';
import { listCalledNames, listExpressionSources } from './formulaTree';

export type ReleaseCheck =
  | { isValid: true; release: Release }
  /** `problem` is technical, for logs. */
  | { isValid: false; problem: string };

const envelopeSchema = z.looseObject({
  benefits: z.record(z.string(), z.looseObject({ minEngineVersion: z.int() })),
});

/** The parts of a benefit that may use formats which only a later app can read. */
const VERSIONED_PARTS = { rules: {}, steps: [], scenarios: [], copyAnswers: [], deadlines: [] };

const parseRelease = (data: unknown): Release => {
  const envelope = envelopeSchema.parse(data);
  const benefits = Object.entries(envelope.benefits).map(([code, benefit]) => [
    code,
    isSupported(benefit) ? benefit : { ...benefit, ...VERSIONED_PARTS },
  ]);
  return releaseSchema.parse({ ...envelope, benefits: Object.fromEntries(benefits) });
};

const assertKnownNames = (release: Release): void => {
  const definitions = getDefinitions(release);
  definitions.forEach((definition, ruleName) => {
    if (definition.kind !== 'rule') return;
    for (const source of listExpressionSources(definition.rule.formula)) {
      if (definitions.has(source)) continue;
      const { ast, names } = parseExpression(source);
      const unknownName =
        names.find(name => !definitions.has(name)) ??
        listCalledNames(ast).find(name => !CALLABLE_NAMES.has(name));
      if (unknownName) throw new Error(`rule ${ruleName} uses unknown name ${unknownName}`);
    }
  });
};

/**
 * Checks a downloaded release before it replaces the current one. It is rejected when malformed,
 * or when it needs a schema version, field or function that this app lacks. A benefit whose
 * `minEngineVersion` is higher than the app's is kept, and evaluates as `unavailable`.
 */
export const acceptRelease = (data: unknown): ReleaseCheck => {
  try {
    const release = parseRelease(data);
    assertKnownNames(release);
    return { isValid: true, release };
  } catch (error) {
    return { isValid: false, problem: String(error) };
  }
};
