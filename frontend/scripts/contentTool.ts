import { json } from 'node:stream/consumers';

import { COMMANDS } from './content/commands';

/** Lets the server use the app's own logic: one JSON document in, one out. */
const runCommand = async (commandName = ''): Promise<void> => {
  if (!Object.hasOwn(COMMANDS, commandName)) {
    throw new Error(`usage: contentTool.cjs ${Object.keys(COMMANDS).join('|')} < input.json`);
  }
  const command = COMMANDS[commandName as keyof typeof COMMANDS];
  console.log(JSON.stringify(command(await json(process.stdin))));
};

runCommand(process.argv[2]).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
