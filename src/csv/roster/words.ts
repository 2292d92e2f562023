import type { Player } from '../../types/records';
import { wholeNumber, wordKey } from '../cells';

export const CHOICE_FIELDS = ['position', 'line', 'genderMatch'] as const;
type ChoiceField = (typeof CHOICE_FIELDS)[number];

// prettier-ignore
export const ROSTER_HEADINGS = {
  name: ['Player name', "Player's name", 'Full name', 'Name', 'Names', 'Athlete name', 'Student name', 'Player',
    'Players', 'Athlete', 'Student', 'Member'],
  firstName: ['First name', 'Player first name', 'First', 'Given name', 'Forename'],
  lastName: ['Last name', 'Player last name', 'Last', 'Surname', 'Family name'],
  // "No." and "#" come last: beside a jersey column they only count the rows.
  number: ['Jersey number', 'Jersey #', 'Jersey no.', 'Jersey num', 'Shirt number', 'Shirt #', 'Shirt no.',
    'Uniform number', 'Uniform #', 'Kit number', 'Squad number', 'Player number', 'Player #', 'Number',
    'Jersey', 'Num', 'Nr.', 'No.', '#', 'Shirt'],
  position: ['Position', 'Positions', 'Primary position', 'Preferred position', 'Pos.', 'Role'],
  line: ['Line', 'O/D', 'O/D line', 'O or D', 'O-line/D-line', 'Offense/defense', 'Offence/defence', 'Unit'],
  genderMatch: ['Gender match', 'Gender matching', 'Matching', 'Match', 'Matchup', 'MMP/FMP', 'FMP/MMP',
    'Gender', 'M/F', 'F/M', 'Sex'],
} as const;

export type RosterColumn = keyof typeof ROSTER_HEADINGS;

const UNSTATED = ['', 'none', 'na', 'tbd'];

const CHOICE_WORDS: { [Field in ChoiceField]: Record<Player[Field], string[]> } = {
  position: {
    handler: ['handler', 'handlers', 'handle', 'h'],
    cutter: ['cutter', 'cutters', 'cut', 'c', 'deep', 'mid', 'receiver'],
    hybrid: [
      'hybrid',
      'flex',
      'both',
      'any',
      'utility',
      'handlercutter',
      'cutterhandler',
      'hc',
      'ch',
      ...UNSTATED,
    ],
  },
  line: {
    O: ['o', 'oline', 'off', 'offense', 'offence', 'offensive'],
    D: ['d', 'dline', 'def', 'defense', 'defence', 'defensive'],
    none: ['both', 'either', 'any', 'flex', 'od', 'do', ...UNSTATED],
  },
  genderMatch: {
    mmp: ['mmp', 'm', 'mm', 'male', 'man', 'men', 'boy', 'malematching', 'manmatching'],
    fmp: [
      'fmp',
      'f',
      'fm',
      'w',
      'wmp',
      'female',
      'woman',
      'women',
      'girl',
      'femalematching',
      'womanmatching',
    ],
    none: UNSTATED,
  },
};

/** The stored value that a typed word stands for, if it is a known word. */
export function readChoice(field: ChoiceField, typed: string): string | undefined {
  const key = wordKey(typed);
  return Object.entries<string[]>(CHOICE_WORDS[field]).find(([, words]) => words.includes(key))?.[0];
}

/** The number in "7", "#7", "No. 7" or a spreadsheet's "'07", whether or not it is in range. */
export function readJersey(typed: string): number | null {
  return wholeNumber(
    typed
      .normalize('NFKC')
      .trim()
      .replace(/^(?:#|'|no\.?)\s*/i, ''),
  );
}
