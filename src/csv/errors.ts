/** Why a file was refused. A `row` is numbered as a spreadsheet shows it. */
export type CsvFailure =
  | { code: 'tooLarge'; maxMegabytes: number }
  | { code: 'undecodable' }
  | { code: 'garbled'; row: number }
  | { code: 'empty' }
  | { code: 'noRows' }
  | { code: 'badQuote'; row: number }
  | { code: 'tooManyRows'; max: number }
  | { code: 'missingColumn'; row: number; column: string }
  | { code: 'repeatedColumn'; row: number; column: string }
  | { code: 'extraCell'; row: number }
  | { code: 'needsHeader' }
  | { code: 'notSeason' }
  | { code: 'cutOff'; row: number }
  | { code: 'missingValue'; row: number; column: string }
  | { code: 'badScore'; row: number; column: string; value: string; max: number }
  | { code: 'badLine'; row: number; value: string }
  | { code: 'badDate'; row: number; value: string }
  | { code: 'ambiguousDate'; row: number; value: string }
  | { code: 'mixedDateOrder'; row: number; value: string }
  | { code: 'scoreGoesBack'; row: number };

export class CsvError extends Error {
  constructor(readonly failure: CsvFailure) {
    super(failure.code);
    this.name = 'CsvError';
  }
}
