// The entries of the sample's world bible, by type and name. A link's value is
// the name of its entry. Changes are keyed by the title of their anchor.

const characters = {
  'Ilse Marrow': {
    aliases: ['Ilse', 'Miss Marrow'],
    values: {
      age: 29,
      role: 'Keeper of the tide tables',
      home: 'Old Harbour',
      appearance: 'Tall, ink on her cuff, a pencil through her hair',
      goal: 'Account for the missing sea',
      status: 'Alive',
    },
    changes: {
      'Under the customs house': {goal: 'Prove her mother’s figures wrong'},
      'Dry Years': {
        age: 37,
        role: 'Surveyor of the seabed',
        home: 'Newstrand',
        goal: 'Move four thousand people',
      },
      'The Flood': {age: 38, goal: 'Keep the appointment'},
      'High Water': {role: 'Retired', home: 'Old Harbour'},
    },
    notes: `Counts things when she is frightened: steps, buttons, gulls. She believes that nobody has noticed. *Everybody* has noticed.

Never says “I think”. Says “it appears”.

# What she does not know

Agnes gave the green book to the Warden herself, for safe keeping.
`,
  },
  'Tam Reddle': {
    aliases: ['Tam'],
    values: {
      age: 31,
      role: 'Ferryman',
      home: 'Old Harbour',
      appearance: 'Broad, sunburnt, usually one boot short',
      goal: 'Float again',
      status: 'Alive',
    },
    changes: {
      'Dry Years': {age: 39, role: 'Local attraction'},
      'High Water': {age: 40, role: 'Ferryman'},
    },
    notes:
      'Jokes first and means it afterwards. Cannot swim, and regards this as loyalty to the boat.\n',
  },
  'Pia Reddle': {
    aliases: ['Pia'],
    values: {
      age: 12,
      role: 'Told to stay at home',
      home: 'Old Harbour',
      status: 'Alive',
    },
    changes: {
      'Dry Years': {age: 20, role: 'Keeper of the tide tables'},
      'Pia takes the post': {goal: 'Be believed'},
      'The Flood': {age: 21},
    },
  },
  'Orsolya Venn': {
    aliases: ['Warden', 'Warden Orsolya Venn'],
    values: {
      age: 58,
      role: 'Collector of the salt tax',
      home: 'Customs House',
      appearance: 'Upright, grey, never seen to sit',
      status: 'Alive',
    },
    changes: {
      'Dry Years': {age: 66, appearance: 'Thin, and has started sitting down'},
      'A hard bargain': {goal: 'See the Meridian'},
      'High Water': {status: 'Dead'},
    },
  },
  'Agnes Marrow': {
    aliases: ['Agnes'],
    values: {
      role: 'The previous keeper',
      appearance: 'Blind in the left eye',
      status: 'Dead',
    },
  },
  'Brother Osk': {
    aliases: ['Osk'],
    values: {role: 'Bell-ringer', home: 'Patient Margaret', status: 'Missing'},
    changes: {'The wreck': {status: 'Alive'}},
  },
};

const locations = {
  'Old Harbour': {
    values: {population: 5200},
    changes: {
      'Dry Years': {population: 1100, atmosphere: 'Shuttered, and proud of it'},
    },
    notes:
      'Built on a slope, so that every house can disapprove of the one below.\n',
  },
  'Customs House': {
    values: {
      region: 'Old Harbour',
      atmosphere: 'Wax, brine and locked presses',
    },
  },
  'The Causeway': {},
  Newstrand: {
    values: {region: 'The Causeway'},
    changes: {'Dry Years': {population: 4000}, 'High Water': {population: 0}},
  },
};

const items = {
  'The green book': {
    values: {
      description: 'Nine years of tides, written in advance',
      owner: 'Orsolya Venn',
      origin: 'Sewn by Agnes Marrow',
    },
    changes: {'Under the customs house': {owner: 'Ilse Marrow'}},
  },
  'Brass Key': {
    values: {description: 'Fits no lock in town', owner: 'Orsolya Venn'},
    changes: {'The Flood': {owner: 'Ilse Marrow'}},
  },
  'Tide Ledger': {values: {description: 'Ninety years without a blank line'}},
};

const lore = {
  'The Meridian': {
    values: {summary: 'Where the sea is waiting', category: 'Legend'},
  },
  'The Great Ebb': {
    values: {
      summary: 'The night the sea left',
      category: 'History',
      date: {year: 412, month: 1, day: 3},
    },
  },
};

const ships = {
  'Patient Margaret': {
    values: {
      rig: 'Brig',
      master: 'Brother Osk',
      lost: {year: 381, month: 5, day: 17},
    },
  },
};

/** The custom type of the sample. */
export const SHIP_TYPE = {
  name: 'Ship',
  icon: 'ship',
  fields: [
    {label: 'Rig', kind: 'choice', options: ['Brig', 'Cutter', 'Ferry']},
    {label: 'Master', kind: 'entityRef'},
    {label: 'Lost', kind: 'date'},
  ],
};

/** Type name → entry name → `{aliases, values, changes, notes}`. */
export const ENTRIES = {
  Character: characters,
  Location: locations,
  Item: items,
  Lore: lore,
  Ship: ships,
};

/** `[from, role, to, inverse role]`; a built-in role needs no inverse. */
export const RELATIONSHIPS = [
  ['Agnes Marrow', 'parent', 'Ilse Marrow'],
  ['Ilse Marrow', 'rival', 'Orsolya Venn'],
  ['Ilse Marrow', 'mentor', 'Pia Reddle'],
  ['Ilse Marrow', 'friend', 'Tam Reddle'],
  ['Tam Reddle', 'sibling', 'Pia Reddle'],
  ['Agnes Marrow', 'confided in', 'Orsolya Venn', 'confidante'],
  ['Agnes Marrow', 'author', 'The green book', 'written by'],
  ['Orsolya Venn', 'governs', 'Old Harbour', 'governed by'],
  ['Ilse Marrow', 'founder', 'Newstrand', 'founded by'],
  ['Brother Osk', 'resident', 'Patient Margaret'],
  ['Brother Osk', 'ally', 'Tam Reddle'],
];

/** Scene title → its point of view, where that is not Ilse Marrow. */
export const POINTS_OF_VIEW = {
  'Pia takes the post': 'Pia Reddle',
  'The ferryman’s boat': 'Tam Reddle',
  'The wreck': 'Tam Reddle',
  'The harbour at dusk': 'Pia Reddle',
};
