import { useState, type ReactElement } from 'react';
import type { CheckedRow, RowProblem } from '../../csv/roster/check';
import type { RosterRow } from '../../csv/roster/read';
import { CHOICE_FIELDS, readChoice } from '../../csv/roster/words';
import { t } from '../../i18n';
import { describeRowProblem } from '../../i18n/csvProblems';
import { PLAYER_OPTIONS } from '../roster/playerOptions';
import { Badge, Box, Field, SegmentedControl, Text, TextField } from '../ui';

const TONES = { new: 'accent', onRoster: undefined, problem: 'danger' } as const;

interface RosterRowEditorProps {
  checked: CheckedRow;
  onChange: (row: RosterRow) => void;
}

export function RosterRowEditor({ checked, onChange }: RosterRowEditorProps): ReactElement {
  const { typed, status } = checked;
  const errorIn = (field: RowProblem['field']): string | undefined => {
    const problem = status === 'problem' ? checked.problems.find((one) => one.field === field) : undefined;
    return problem && describeRowProblem(problem);
  };
  // A choice stays in place once it is fixed, so that nothing moves under the thumb.
  const [choices] = useState(() => CHOICE_FIELDS.filter(errorIn));
  const title = t('imports.roster.row', { row: typed.row });

  return (
    <Box role="group" aria-label={title} padding="l">
      <Box flexDirection="row" alignItems="center" justifyContent="space-between">
        <Text variant="strong">{title}</Text>
        <Badge label={t(`imports.roster.status.${status}`)} tone={TONES[status]} />
      </Box>
      <Box flexDirection="row" gap="m">
        <Box flex={3}>
          <TextField
            label={t('roster.field.name')}
            value={typed.name}
            error={errorIn('name')}
            onChangeText={(name) => onChange({ ...typed, name })}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Box>
        <Box flex={2}>
          <TextField
            label={t('roster.field.number')}
            value={typed.number}
            error={errorIn('number')}
            onChangeText={(number) => onChange({ ...typed, number })}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Box>
      </Box>
      {choices.map((field) => (
        <Field key={field} label={t(`roster.field.${field}`)} error={errorIn(field)}>
          <SegmentedControl<string>
            label={t(`roster.field.${field}`)}
            options={PLAYER_OPTIONS[field]}
            value={readChoice(field, typed[field]) ?? ''}
            onChange={(value) => onChange({ ...typed, [field]: value })}
          />
        </Field>
      ))}
    </Box>
  );
}
