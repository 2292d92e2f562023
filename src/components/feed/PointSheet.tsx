import isEmpty from 'lodash/isEmpty';
import { useState, type ReactElement } from 'react';
import { isValidLine } from '../../engine/lines';
import type { PointReplay } from '../../engine/replay';
import { t } from '../../i18n';
import { hangText } from '../../i18n/playText';
import type { Point } from '../../types/records';
import type { TeamView } from '../../types/views';
import { changesFrom } from '../../utils/changes';
import { Button, Sheet } from '../ui';
import { LineFields } from './LineFields';
import { PartTabs } from './PartTabs';
import { sideText } from './pointText';
import { PullFields } from './PullFields';
import { InsertButtons, SaveOrDelete } from './SheetActions';
import { SideFields } from './SideFields';
import { SubFields } from './SubFields';

const PARTS = ['side', 'line', 'subs', 'pull'] as const;

interface PointSheetProps {
  replayed: PointReplay;
  lineSize: number;
  team: TeamView;
  onSave: (changes: Partial<Point>) => void;
  onDelete: () => void;
  onAddPlay: () => void;
  onInsert: (offset: 0 | 1) => void;
  onClose: () => void;
}

export function PointSheet({
  replayed: { outcome, number },
  lineSize,
  team,
  onSave,
  onDelete,
  onAddPlay,
  onInsert,
  onClose,
}: PointSheetProps): ReactElement {
  const [part, setPart] = useState<(typeof PARTS)[number]>('side');
  const [edits, setEdits] = useState<Partial<Point>>({});
  const [isRefused, setRefused] = useState(false);
  const point = { ...outcome.point, ...edits };
  const changes = changesFrom(outcome.point, point);
  const isDirty = !isEmpty(changes);
  const fields = { point, onChange: (more: Partial<Point>) => setEdits({ ...edits, ...more }) };

  // The game's line size can change between points, so a line may also keep the size that it had.
  const picked = point.lineup.length;
  const isLineWhole = [lineSize, outcome.point.lineup.length].some((size) => isValidLine(point.lineup, size));
  const size = isLineWhole && picked > 0 ? picked : lineSize;
  const values = {
    side: sideText(point),
    line: t('feed.point.lineCount', { picked, size }),
    subs: point.subs.length > 0 ? String(point.subs.length) : t('common.none'),
    pull: hangText(point.pullHangMs),
  };

  const handleSave = (): void => {
    if (isLineWhole) return onSave(changes);
    setRefused(true);
    setPart('line');
  };

  return (
    <Sheet
      title={t('plays.point', { number })}
      onClose={onClose}
      footer={<SaveOrDelete onSave={handleSave} onDelete={onDelete} />}
    >
      <PartTabs
        parts={PARTS.map((name) => ({ name, label: t(`feed.point.parts.${name}`), value: values[name] }))}
        selected={part}
        onSelect={setPart}
      />
      {part === 'side' && (
        <>
          <SideFields {...fields} hasGoal={outcome.result !== 'open' && !outcome.isScoreOnly} />
          <InsertButtons subject="point" disabled={isDirty} onInsert={onInsert} />
          {outcome.plays.length === 0 && (
            <Button
              kind="secondary"
              marginTop="s"
              label={t('feed.play.add')}
              disabled={isDirty}
              onPress={onAddPlay}
            />
          )}
        </>
      )}
      {part === 'line' && (
        <LineFields
          {...fields}
          players={team.players}
          startedIds={outcome.point.lineup}
          error={isRefused && !isLineWhole ? t('feed.point.lineSize', { picked, size }) : undefined}
        />
      )}
      {part === 'subs' && <SubFields {...fields} outcome={outcome} team={team} />}
      {part === 'pull' && <PullFields {...fields} players={team.players} />}
    </Sheet>
  );
}
