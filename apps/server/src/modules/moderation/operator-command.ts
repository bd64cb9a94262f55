import { MODERATION_ACTIONS } from './moderation-actions';
import { formatOpenReports } from './report-list';
import type { ServerContext } from '../../infra/context';
import { StartupError } from '../../infra/startup-error';

const LIST_COMMAND_NAME = 'list-reports';

function formatUsageLine(synopsis: string, description: string): string {
  return `  ${synopsis.padEnd(30)}${description}`;
}

const USAGE = [
  'Usage: npm run operator -- <command>',
  formatUsageLine(LIST_COMMAND_NAME, 'List the open reports, oldest first'),
  ...MODERATION_ACTIONS.map(({ name, argumentName, description }) =>
    formatUsageLine(`${name} <${argumentName}>`, description),
  ),
].join('\n');

/** Returns a function that runs the command and resolves to its output. */
export function parseOperatorCommand(
  commandArguments: string[],
): (context: ServerContext) => Promise<string> {
  const [name, ...values] = commandArguments;
  if (name === LIST_COMMAND_NAME && values.length === 0) return formatOpenReports;

  const action = MODERATION_ACTIONS.find((candidate) => candidate.name === name);
  if (!action || values.length !== 1) throw new StartupError(USAGE);
  const argument = action.argumentSchema.safeParse(values[0]).data;
  if (!argument) throw new StartupError(`"${values[0]}" is not a valid ${action.argumentName}.`);
  return (context) => action.run(context, argument);
}
