// What a download is called, by the server and by the app that shares it.

const MOST_NAME_CHARACTERS = 40;

export function statementFilename({ number, driver_name, period_end }, extension) {
  const name = [...driver_name.replace(/[\s\\/:*?"<>|#%.]+/g, ' ').trim()].slice(0, MOST_NAME_CHARACTERS).join('');
  return `Settlement ${number} ${name} ${period_end}.${extension}`;
}

export const periodFilename = ({ from, to, by }) =>
  `${by === 'line' ? 'Settlement lines' : 'Settlements'} ${from} to ${to}.csv`;
