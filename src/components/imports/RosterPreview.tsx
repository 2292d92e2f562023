import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { checkRoster } from '../../csv/roster/check';
import type { RosterRow } from '../../csv/roster/read';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';
import { Card, Section } from '../ui';
import { PreviewScreen } from './PreviewScreen';
import { RosterPreviewRow } from './RosterPreviewRow';

const SECTIONS = ['problem', 'new', 'onRoster'] as const;

interface RosterPreviewProps {
  view: TeamView;
  read: readonly RosterRow[];
  onImport: (rows: readonly RosterRow[]) => void;
  onStartOver: () => void;
}

export function RosterPreview({
  view: { team, players },
  read,
  onImport,
  onStartOver,
}: RosterPreviewProps): ReactElement {
  const isMixed = team.division === 'mixed';
  // A row stays in the section that it began in, so it does not jump away while it is typed in.
  const [first] = useState(() =>
    checkRoster(isMixed ? read : read.map((row) => ({ ...row, genderMatch: '' })), players),
  );
  // The rows to fix claim their numbers last, so that a clash shows on the row that is being fixed.
  const [rows, setRows] = useState(() =>
    sortBy(first, ({ status }) => status === 'problem').map(({ typed }) => typed),
  );
  const sectionOf = new Map(first.map(({ typed, status }) => [typed.row, status]));
  const checked = checkRoster(rows, players);
  const { new: ready = 0, problem: unfixed = 0 } = countBy(checked, 'status');

  const handleChange = (changed: RosterRow): void =>
    setRows((current) => current.map((row) => (row.row === changed.row ? changed : row)));

  return (
    <PreviewScreen
      title={t('imports.roster.title')}
      summary={unfixed > 0 && t('imports.roster.skipped', { count: unfixed })}
      importLabel={t('imports.roster.add', { count: ready })}
      canImport={ready > 0}
      isEdited={first.some(({ typed }) => !rows.includes(typed))}
      onImport={() => onImport(rows)}
      onStartOver={onStartOver}
    >
      {SECTIONS.map((section) => {
        const shown = checked.filter(({ typed }) => sectionOf.get(typed.row) === section);
        return (
          shown.length > 0 && (
            <Section key={section} label={t(`imports.roster.section.${section}`)}>
              <Card>
                {shown.map((row) => (
                  <RosterPreviewRow
                    key={row.typed.row}
                    checked={row}
                    isMixed={isMixed}
                    onChange={handleChange}
                  />
                ))}
              </Card>
            </Section>
          )
        );
      })}
    </PreviewScreen>
  );
}
