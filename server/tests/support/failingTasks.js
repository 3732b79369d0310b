import { existsSync, writeFileSync } from 'node:fs';

export const crash = () => process.kill(process.pid, 'SIGKILL');

export function crashOnce(marker) {
  if (existsSync(marker)) return 'done';
  writeFileSync(marker, '');
  return crash();
}

export const ownPid = () => process.pid;

export function fail() {
  throw new RangeError('A bug');
}
