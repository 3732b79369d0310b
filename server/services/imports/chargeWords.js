// What providers' product codes and descriptions mean.

const KIND_WORDS = [
  ['advance', /\b(cash(?! price)|cadv|advance|money ?code|comchek|express ?code|atm)\b/i],
  ['toll', /\b(tolls?|turnpike|tollway)\b/i],
  ['other', /\b(scales?|scle|wash|parking|shower|oil|additives?|tires?|repairs?|violation|fine)\b/i],
  [
    'fuel',
    /\b(ulsd|ulsr|lsd|dsl\d?|diesel|biodiesel|b\d{1,2}|defd?|rfr|reefer|fuel|gas|gasoline|unl|unleaded|cng|lng|exhaust fluid)\b/i,
  ],
];

export const CANCELLED = /\b(cancell?ed|void(ed)?|declined?|denied|rejected|failed)\b/i;
export const CANCELLED_TYPE = /^(cancell?ed|void(ed)?|declined?|denied|rejected)( (transaction|sale|purchase))?$/i;
export const PENDING = /\b(pending|pre-?auth\w*)\b/i;
export const YES = /^(y|yes|true|1|x|c|cancell?ed|void(ed)?)\.?$/i;
export const TOTAL = /\b(sub-?)?totals?\b/i;
export const MONEY_BACK = /\b(refund(ed)?|reversal|reversed)\b|^\s*credit\s*$/i;
export const CREDIT_MARK = /^(c|cr|credit)$/i;
export const REFUND = /\b(refund(ed)?|reversal|reversed|credit(?! card))\b/i;

const TOP_UP =
  /\b(replenish\w*|top[- ]?up|re-?load|rebill|auto[- ]?pay\w*|(prepaid|account|ach|card|check) (payment|deposit)|payment\W+(received|thank))\b/i;
const GOODS = /\b(diesel|ulsd|defd?|reefer|oil|coolant|fluid)\b/i;

/** Never a charge, whatever its sign. A bare "payment" is one only when its sign says so. */
export const isTopUp = (words) => TOP_UP.test(words) && !GOODS.test(words);
export const PAYMENT = /\b(?<!toll )(payment|pymt|pmt|deposit|transfer)\b/i;

/** A product that a fuel card names but that is not known here is no fuel: drivers buy all sorts at a truck stop. */
export function kindOf({ product, description }, usualKind) {
  if (usualKind === 'toll') return 'toll';
  const [kind] = KIND_WORDS.find(([, words]) => words.test(product || description)) ?? [];
  return kind ?? (product && usualKind === 'fuel' ? 'other' : usualKind);
}
