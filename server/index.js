#!/usr/bin/env node
import dotenv from 'dotenv';
import { readSettings } from './config/settings.js';
import { launchServer } from './launchServer.js';

dotenv.config({ quiet: true });

try {
  const settings = readSettings(process.env);
  const { url, stop } = await launchServer(settings);
  console.log(`Trucking Management is at ${settings.publicUrl ?? url.replace('127.0.0.1', 'localhost')}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
