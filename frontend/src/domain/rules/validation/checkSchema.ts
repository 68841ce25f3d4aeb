import { type Release, releaseSchema, SECTION_DIRECTORIES } from '../../content/releaseSchema';
import { createError, type ErrorLocation, type ValidationError } from './errorCodes';

type Path = (string | number)[];

const locatePath = (path: Path): ErrorLocation => {
  const [section, itemId = '', ...itemPath] = path;
  if (section === undefined || !(section in SECTION_DIRECTORIES)) {
    return { section: 'release', itemId: '', path };
  }
  return {
    section: section as ErrorLocation['section'],
    itemId: String(itemId),
    ...(itemPath[0] === 'rules' && itemPath.length > 1 && { ruleName: String(itemPath[1]) }),
    path: itemPath,
  };
};

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** The schemas drop unknown keys, so that an older app reads a newer release; this finds them. */
const findDroppedKeys = (input: unknown, output: unknown, path: Path): ValidationError[] => {
  if (!isObject(input) || !isObject(output)) return [];
  return Object.keys(input).flatMap(key => {
    const keyPath = [...path, Array.isArray(input) ? Number(key) : key];
    return Object.hasOwn(output, key)
      ? findDroppedKeys(input[key], output[key], keyPath)
      : [createError('unknown_key', locatePath(keyPath), { key })];
  });
};

export const checkSchema = (data: unknown): { release?: Release; errors: ValidationError[] } => {
  const result = releaseSchema.safeParse(data);
  if (result.success) {
    return { release: result.data, errors: findDroppedKeys(data, result.data, []) };
  }
  return {
    errors: result.error.issues.map(({ code, message, path }) =>
      createError('invalid_schema', locatePath(path as Path), { issueCode: code, message })
    ),
  };
};
