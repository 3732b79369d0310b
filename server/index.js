#!/usr/bin/env node
import dotenv from 'dotenv';
import { createLogger } from './config/logger.js';
import { readSettings } from './config/settings.js';

const USAGE = `Usage: trucking-management [command]

  serve            Run the server. This is the default.
  backup <file>    Save the database and files to a new .tar.gz, even while the server runs.
  restore <file>   Load a backup into an empty database.

Settings come from the environment and from ./.env: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL, SMTP_URL and more.`;

const summarise = ({ tables, files }) =>
  `${tables.reduce((sum, { rows }) => sum + rows, 0)} records and ${files} files`;

const COMMANDS = {
  async serve(settings) {
    const { launchServer } = await import('./launchServer.js');
    const { url, stop } = await launchServer(settings);
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop().then(() => process.exit()));
    // Browsers refuse passkeys on an IP address.
    console.log(`Trucking Management is at ${settings.publicUrl ?? url.replace('127.0.0.1', 'localhost')}`);
  },
  async backup(settings, file) {
    const { takeBackup } = await import('./services/backup/takeBackup.js');
    console.log(`Saved ${summarise(await takeBackup(settings, createLogger(settings), file))} to ${file}.`);
  },
  async restore(settings, file) {
    const { restoreBackup } = await import('./services/backup/restoreBackup.js');
    console.log(`Restored ${summarise(await restoreBackup(settings, createLogger(settings), file))}.`);
  },
};

const [name = 'serve', ...operands] = process.argv.slice(2);

if (process.argv.some((word) => word === '--help' || word === '-h')) {
  console.log(USAGE);
} else if (!Object.hasOwn(COMMANDS, name) || operands.length !== (name === 'serve' ? 0 : 1)) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  try {
    dotenv.config({ quiet: true });
    await COMMANDS[name](readSettings(process.env), ...operands);
  } catch ({ message, cause }) {
    console.error(cause ? `${message}\n(${cause.message || cause.code})` : message);
    process.exitCode = 1;
  }
}
