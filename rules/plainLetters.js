// Letters whose accent Unicode does not treat as a separate mark.
const PLAIN_LETTERS = { ł: 'l', đ: 'd', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Lower case, without accents or apostrophes: what all spellings of a name share. */
export const plainLetters = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[łđøıßæœς]/g, (letter) => PLAIN_LETTERS[letter]);
