import type { ParseKeys } from 'i18next';
import type { CsvError } from '../csv/errors';
import type { RowProblem } from '../csv/roster/check';
import type { SeasonNote } from '../csv/season/types';
import { t } from '.';

export function describeCsvError({ failure }: CsvError): string {
  const text = sentence(`csv.failure.${failure.code}`, failure);
  return 'row' in failure ? atRow(failure.row, text) : text;
}

/** Without its row, since a preview shows it beside the field. */
export function describeRowProblem(problem: RowProblem): string {
  return sentence(`csv.problem.${problem.code}`, problem);
}

export function describeSeasonNote(note: SeasonNote): string {
  return atRow(note.row, sentence(`csv.note.${note.code}`, note));
}

export function atRow(row: number, text: string): string {
  return t('csv.atRow', { row, text });
}

/** For a union of keys i18next's types demand every key's values at once, unless there is a default. */
function sentence(key: ParseKeys, values: { code: string }): string {
  return t(key, { replace: values, defaultValue: values.code });
}
