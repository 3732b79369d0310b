// Made-up people. `loop` is the round of cities that each driver hauls, and `dues` their weekly deductions.

export const CITIES = {
  Chicago: ['2500 S Damen Ave, Chicago, IL 60608', 'America/Chicago'],
  Columbus: ['Columbus, OH', 'America/New_York'],
  Nashville: ['Nashville, TN', 'America/Chicago'],
  'St. Louis': ['St. Louis, MO', 'America/Chicago'],
  'Kansas City': ['Kansas City, MO', 'America/Chicago'],
  Dallas: ['Dallas, TX', 'America/Chicago'],
  Memphis: ['Memphis, TN', 'America/Chicago'],
  Atlanta: ['Atlanta, GA', 'America/New_York'],
  Indianapolis: ['Indianapolis, IN', 'America/Indiana/Indianapolis'],
  Minneapolis: ['Minneapolis, MN', 'America/Chicago'],
  Omaha: ['Omaha, NE', 'America/Chicago'],
};

const DETENTION = { detention_rate: '40', stop_rate: '25' };

export const DRIVERS = [
  {
    name: 'Marcus Reed',
    email: 'marcus@example.com',
    terms: { rate_type: 'per_mile', rate: '0.76', empty_rate: '0.40', surcharge_rate: '0.15', ...DETENTION },
    loop: [
      ['Chicago', 356],
      ['Columbus', 380],
      ['Nashville', 309],
      ['St. Louis', 297],
    ],
    dues: [
      { kind: 'insurance', amount: '-40.38', memo: 'Physical damage' },
      { kind: 'escrow', amount: '-50', memo: 'Escrow deposit', cap: '1000' },
    ],
    medicalDays: 21,
  },
  {
    name: 'Linh Nguyễn',
    email: 'linh@example.com',
    terms: { rate_type: 'percent', rate: '72', ...DETENTION },
    loop: [
      ['Kansas City', 508],
      ['Dallas', 452],
      ['Memphis', 451],
    ],
    dues: [{ kind: 'insurance', amount: '-94.93', memo: 'Liability and occupational accident' }],
    paysOwnFuel: true,
    medicalDays: 240,
  },
  {
    name: 'José Ortega',
    email: 'jose@example.com',
    terms: { rate_type: 'per_mile', rate: '0.575', empty_rate: '0.575', ...DETENTION },
    loop: [
      ['Indianapolis', 533],
      ['Atlanta', 384],
      ['Memphis', 464],
    ],
    dues: [{ kind: 'advance', amount: '-200', memo: 'Advance repayment', cap: '500' }],
    medicalDays: 130,
  },
  {
    name: 'Tanya Kowalski',
    email: 'tanya@example.com',
    terms: { rate_type: 'per_mile', rate: '0.62', empty_rate: '0.45', ...DETENTION },
    loop: [
      ['Minneapolis', 379],
      ['Omaha', 468],
      ['Chicago', 408],
    ],
    dues: [{ kind: 'insurance', amount: '-23.95', memo: 'Occupational accident' }],
    medicalDays: 400,
  },
];

export const COMMODITIES = ['Paper rolls', 'Auto parts', 'Canned goods', 'Bottled water', 'Furniture', 'Steel coils'];
