export const levels = {
  title: 'Profitability by levels',
  firstLevel: 'First level',
  secondLevel: 'Second level',
  noSecondLevel: 'No second level',
  names: {
    department: 'Department',
    group: 'Group',
    pos: 'Point of sale',
  },
  by: {
    department: 'By department',
    group: 'By group',
    pos: 'By point of sale',
  },
  unassigned: 'Unassigned',
  moversTitle: 'What moved the margin',
  otherMovers: '{{rowCount}} more…',
  todayIncomplete: 'Today is incomplete, and is set against a whole day last year.',
  dateIncomplete: 'The figures for {{date}} are incomplete.',
  footnote: 'Last year is shown below each figure. Amounts exclude VAT.',
};
