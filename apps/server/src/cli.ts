import type { Command } from './commands/command';
import { onDatabase } from './commands/operate';
import { operatorCommands } from './ledger/operatorCommands';
import { environmentSchema, readSettings } from './settings';

const COMMANDS = new Map<string, Command>([
  [
    'serve',
    {
      operands: [],
      summary: 'Run the API, the engines and the web app',
      // Imported late, so that the other commands need not load the engines' libraries.
      run: async (settings) => (await import('./commands/serve')).serve(settings),
    },
  ],
  ...Object.entries(operatorCommands).map(
    ([name, command]) => [name, onDatabase(command)] as const,
  ),
]);

function usageOf(name: string, { operands }: Command): string {
  return [name, ...operands].join(' ');
}

function columns(rows: [string, string][]): string {
  const width = Math.max(...rows.map(([name]) => name.length));
  return rows.map(([name, text]) => `  ${name.padEnd(width)}  ${text}`).join('\n');
}

const HELP = `Usage: live-translation-study COMMAND

Commands:
${columns([...COMMANDS].map(([name, command]) => [usageOf(name, command), command.summary]))}

Settings, as environment variables (default in brackets):
${columns(Object.entries(environmentSchema.shape).map(([name, { description }]) => [name, description ?? '']))}`;

async function main([name = '', ...operands]: string[]): Promise<void> {
  if ([name, ...operands].some((arg) => arg === '--help' || arg === '-h')) return console.log(HELP);
  const command = COMMANDS.get(name);
  if (!command) throw new Error(name ? `There is no command "${name}".\n\n${HELP}` : HELP);
  if (operands.length !== command.operands.length) {
    throw new Error(`Usage: live-translation-study ${usageOf(name, command)}`);
  }
  await command.run(readSettings(process.env), operands);
}

// The explicit exit ends downloads and engine processes that are still under way.
main(process.argv.slice(2)).then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message || error);
    process.exit(1);
  },
);
