export const csv = {
  atRow: 'Row {{row}}: {{text}}',
  failure: {
    tooLarge: 'This file is over {{maxMegabytes}} MB. Split it, and import each part.',
    undecodable: 'This file is not UTF-8 text. Open it in a spreadsheet and save it as CSV UTF-8.',
    garbled:
      'A letter was lost when the file was saved, and shows as \uFFFD. Retype it and save as CSV UTF-8.',
    empty: 'There is nothing to import: the file or text is empty.',
    noRows: 'There is a header, but no rows below it.',
    badQuote:
      'A quotation mark is not closed, or is out of place. Fix it, or export the file again if it was cut off.',
    tooManyRows: 'A roster can have up to {{max}} rows, and this has more. Check that it is the right file.',
    missingColumn: 'The header has no “{{column}}” column.',
    repeatedColumn: 'The header has more than one “{{column}}” column. Rename or delete all but one.',
    extraCell:
      'There are more values than headings. If a name has a comma, put the name in quotation marks with no space before them.',
    needsHeader:
      'It is not clear where the names and jersey numbers are. If this is a roster, add a first row with the headings Name and Number.',
    notSeason:
      'This is not a CSV export from UltiAnalytics: it has no header with Date/Time, Opponent and Action.',
    cutOff: 'The file is cut off here, in the middle of a game. Export it again, or delete that game’s rows.',
    missingValue: '“{{column}}” is empty. Fill it in or delete the row.',
    badScore: '“{{column}}” must be a whole number from 0 to {{max}}, not “{{value}}”.',
    badLine: '“Line” must be O or D, not “{{value}}”.',
    badDate: '“{{value}}” is not a date and time. Write it like 2024-05-18 14:30.',
    ambiguousDate: '“{{value}}” could have the day or the month first. Choose which.',
    mixedDateOrder:
      '“{{value}}” has its day and month in another order than the dates above it. Write them all like 2024-05-18 14:30.',
    scoreGoesBack:
      'The score is lower than earlier in this game, as happens when rows are sorted or pasted twice. Correct the score, or export the file again.',
  },
  problem: {
    nameMissing: 'Enter a name.',
    nameTooLong: 'Shorten the name to {{max}} characters.',
    numberMissing: 'Enter a jersey number.',
    numberRange: '“{{value}}” is not a jersey number from 0 to {{max}}.',
    numberRepeated: 'Number {{number}} is also on row {{otherRow}}.',
    numberTaken: '{{name}} already wears number {{number}}.',
    unknownPosition: '“{{value}}” is not a position. Use handler, cutter or hybrid.',
    unknownLine: '“{{value}}” is not a line. Use O or D, or leave it empty.',
    unknownGenderMatch: '“{{value}}” is not a gender match. Use MMP or FMP, or leave it empty.',
  },
  note: {
    phantomScore: 'A goal was left out, because the score columns do not show it.',
    unexplainedScore:
      'The score columns show goals that have no row: {{us}} for us, {{them}} for them. They count for the score only.',
    unknownAction: 'The unknown action “{{action}}” ({{eventType}}) was left out.',
    repeatedPull: 'This point was pulled again. The earlier pull was left out.',
    badHangTime:
      'The hang time “{{value}}” was left out, because it is not from 0 to {{maxSeconds}} seconds.',
    nameCut: '“{{value}}” was shortened to “{{name}}”.',
  },
} as const;
