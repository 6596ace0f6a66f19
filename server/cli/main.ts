/** The `smart-companion` command. It runs from `dist/`, beside the built preview. */
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../../package.json';
import { accountsCommand, supportCommand } from './accounts';
import { backupCommand, compactCommand, initCommand } from './database';
import { firmwareCommand } from './firmware';
import { closeOnSignal, wholeNumber } from './options';
import { robotsCommand } from './robots';
import { serveCommand } from './serve';

const program = new Command('smart-companion')
  .description('The backend of the Smart Companion robot, and its demo')
  .version(version)
  // So that `firmware publish` can have a --version of its own.
  .enablePositionalOptions();

program
  .command('demo')
  .description('run the app in a browser beside a stand-in robot, on this computer only')
  .option('--port <number>', 'the port to listen on', wholeNumber(0, 65535), 4780)
  .option('--data <folder>', 'where the backend and the robots keep their state', '.data')
  .action(async (options: { port: number; data: string }) => {
    // Loaded only here, so that `serve` never holds the stand-in or the local provider.
    const { startDemo } = await import('../../standin/demo');
    const previewFolder = fileURLToPath(new URL('preview', import.meta.url));
    const demo = await startDemo({ ...options, previewFolder });
    closeOnSignal(demo.close);
    console.log(`Smart Companion is ready at ${demo.url}`);
  });

program
  .addCommand(initCommand)
  .addCommand(serveCommand)
  .addCommand(accountsCommand)
  .addCommand(robotsCommand)
  .addCommand(firmwareCommand)
  .addCommand(supportCommand)
  .addCommand(backupCommand)
  .addCommand(compactCommand);

program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
