import path from 'node:path';

/** npm runs scripts from the package root, and gives the caller's directory in INIT_CWD. */
export const resolveArgumentPath = (argument: string): string =>
  path.resolve(process.env.INIT_CWD ?? '.', argument);
