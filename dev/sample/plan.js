import {SWATCHES} from '../../src/domain/colors';

const [RED, OCHRE, , TEAL, BLUE, VIOLET] = SWATCHES;
const MONTH_NAMES = ['Thaw', 'Bloom', 'Highsun', 'Harvest', 'Gale', 'Frost'];

const CALENDAR = {
  months: MONTH_NAMES.map(name => ({name, days: 30})),
  weekDays: ['Ebb', 'Slack', 'Flood', 'Neap', 'Spring', 'Rest'],
  epochYear: 412,
};

// A scene is [date, plotline names, tags], and an event [date, note].
const PLANS_BY_BOOK_TITLE = {
  'Low Water': {
    plotlines: {Heist: RED, 'The tide': TEAL, 'Ilse and Tam': VIOLET},
    scenes: {
      'The harbour at dawn': [
        '3 Thaw 412',
        ['The tide', 'Ilse and Tam'],
        ['opening'],
      ],
      'A door in the sand': ['5 Thaw 412', ['The tide'], ['clue']],
      'The warden’s ledger': [null, ['Heist'], ['clue']],
      'Market day': ['21 Thaw 412', ['Heist', 'Ilse and Tam'], []],
      'Under the customs house': ['21 Thaw 412', ['Heist'], ['clue', 'night']],
      'First mile': ['5 Bloom 412', ['The tide', 'Ilse and Tam'], ['journey']],
      'The wreck': ['9 Bloom 412', ['Heist', 'The tide'], ['journey']],
      'Night camp': [null, ['Ilse and Tam'], ['journey', 'night']],
    },
    events: {
      'The last high tide': ['2 Thaw 412', ''],
      'The salt tax is proclaimed': [
        '14 Thaw 412',
        'A penny a pound, lifted or not.',
      ],
    },
  },
  'The Drowned Road': {
    plotlines: {'The return': BLUE, Newstrand: OCHRE},
    scenes: {
      'The road comes up': [
        '12 Bloom 420',
        ['The return', 'Newstrand'],
        ['opening'],
      ],
      'A hard bargain': ['27 Bloom 420', ['Newstrand'], []],
      'Pia takes the post': ['9 Thaw 421', ['The return'], ['clue']],
      'The ferryman’s boat': [null, ['Newstrand'], []],
    },
    events: {
      'Newstrand is chartered': [
        '1 Harvest 414',
        'Every deed says “liable to flooding”.',
      ],
    },
  },
  'Spring Tide': {
    plotlines: {'The bargain': TEAL},
    scenes: {
      'The second door': ['29 Gale 421', ['The bargain'], ['journey']],
      'The harbour at dusk': [null, ['The bargain'], ['night']],
    },
    events: {
      'The date in the green book': ['30 Gale 421', 'Agnes’s last line.'],
    },
  },
};

function parseDate(text) {
  const [day, monthName, year] = text.split(' ');
  const month = MONTH_NAMES.indexOf(monthName) + 1;
  return {year: Number(year), month, day: Number(day)};
}

function addBookPlan({plan, manuscript}, book) {
  const {plotlines, scenes, events} = PLANS_BY_BOOK_TITLE[book.title];
  const plotlineIdsByName = {};
  for (const [name, color] of Object.entries(plotlines)) {
    plotlineIdsByName[name] = plan.plotlines.add(book.id, {name, color}).id;
  }
  for (const [title, [date, note]] of Object.entries(events)) {
    plan.events.add(book.id, {title, storyDate: parseDate(date), note});
  }
  for (const scene of book.scenes) {
    const [date, plotlineNames, tags] = scenes[scene.title];
    manuscript.updateScene(scene.id, {
      storyDate: date && parseDate(date),
      plotlineIds: plotlineNames.map(name => plotlineIdsByName[name]),
      tags,
    });
  }
}

/** Fills the calendar, plotlines, events and smart lists of the sample series. */
export async function addSamplePlan(project) {
  const {plan, manuscript} = project;
  plan.setCalendar(CALENDAR);
  manuscript.books.forEach(book => addBookPlan(project, book));
  const heist = plan.plotlines.values.find(({name}) => name === 'Heist');
  plan.smartLists.add('Heist scenes to revise', {
    status: ['draft', 'revised'],
    plotlineIds: [heist.id],
  });
  plan.smartLists.add('Open comments', {hasComments: true});
  plan.smartLists.add('Where the clues are', {tags: ['clue']});
  plan.smartLists.add('Still only a sketch', {status: ['idea'], maxWords: 100});
}
