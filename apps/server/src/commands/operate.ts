import { systemClock } from '../clock';
import { openDatabase } from '../database/openDatabase';
import type { OperatorCommand } from '../ledger/operatorCommands';
import type { Command } from './command';

/** Runs an operator's command on the server's database, whether or not the server is up. */
export function onDatabase(command: OperatorCommand): Command {
  return {
    ...command,
    async run(settings, operands) {
      const database = await openDatabase(settings);
      try {
        console.log(await command.run(database, operands, systemClock.nowMs()));
      } finally {
        await database.destroy();
      }
    },
  };
}
