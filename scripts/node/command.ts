import { parseArgs, type ParseArgsConfig } from 'node:util';
import { Refusal } from '../../src/pattern/refusal';

/** `parseArgs`, with its complaints turned into refusals. */
export function parseCommandLine<const Config extends ParseArgsConfig>(
  config: Config,
): ReturnType<typeof parseArgs<Config>> {
  try {
    return parseArgs(config);
  } catch (error) {
    const [complaint] = (error as Error).message.split(/\.\s/);
    throw new Refusal(`${complaint}. See --help.`);
  }
}

/** Prints a refusal as the app would show it, and fails the run. Any other error is a bug, and keeps its stack. */
export async function reportingFailure(action: () => void | Promise<void>, file?: string): Promise<void> {
  try {
    await action();
  } catch (error) {
    const text = error instanceof Refusal ? error.message : ((error as Error).stack ?? String(error));
    console.error(file === undefined ? text : `${file}:${text.includes('\n') ? '\n' : ' '}${text}`);
    process.exitCode = 1;
  }
}
