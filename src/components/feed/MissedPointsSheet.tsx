import { useState, type ReactElement } from 'react';
import { TRACKER_TARGET } from '../../config/theme';
import { findPoint } from '../../engine/repair';
import type { GameReplay } from '../../engine/replay';
import { t } from '../../i18n';
import { scoreText } from '../../i18n/playText';
import { SIDES, type Point, type Side } from '../../types/records';
import { Box, Button, Card, Row, Sheet, Stepper, Text } from '../ui';
import { ScoreBar } from './ScoreBar';

const FILLS = { us: 'accent', them: 'them' } as const;

interface MissedPointsSheetProps {
  replay: GameReplay;
  /** How many points come before the first one added. */
  initialAfter: number;
  onAdd: (after: number, scoredBy: Side) => Point;
  onRemove: (pointId: string) => void;
  onClose: () => void;
}

/** Stays open, so that catching up to 5–3 is one tap a point. */
export function MissedPointsSheet({
  replay,
  initialAfter,
  onAdd,
  onRemove,
  onClose,
}: MissedPointsSheetProps): ReactElement {
  const [wanted, setWanted] = useState(initialAfter);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const after = Math.min(wanted, replay.points.length);
  const previous = replay.points[after - 1];
  const lastAdded = addedIds.flatMap((id) => findPoint(replay, id) ?? []).at(-1);

  const handleAdd = (side: Side): void => {
    setAddedIds([...addedIds, onAdd(after, side).id]);
    setWanted(after + 1);
  };
  const handleUndo = (): void => {
    if (!lastAdded) return;
    onRemove(lastAdded.outcome.point.id);
    setWanted(lastAdded.number - 1);
  };

  const footer = (
    <>
      <Button
        kind="quiet"
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={!lastAdded}
        onPress={handleUndo}
      />
      <Button kind="secondary" flex={1} label={t('common.done')} onPress={onClose} />
    </>
  );
  const position = (
    <Stepper
      label={t('feed.missed.position')}
      value={after + 1}
      min={1}
      max={replay.points.length + 1}
      onChange={(number) => setWanted(number - 1)}
    />
  );
  return (
    <Sheet title={t('feed.missed.title')} onClose={onClose} footer={footer}>
      <Box gap="m">
        <ScoreBar summary={replay} />
        <Card>
          <Row
            title={t('feed.missed.position')}
            details={[
              previous ? t('feed.missed.after', { score: scoreText(previous) }) : t('feed.missed.first'),
            ]}
            trailing={position}
          />
        </Card>
        <Text variant="caption">{t('feed.missed.hint')}</Text>
        <Box flexDirection="row" gap="s">
          {SIDES.map((side) => (
            <Button
              key={side}
              flex={1}
              minHeight={TRACKER_TARGET}
              backgroundColor={FILLS[side]}
              borderColor={FILLS[side]}
              icon="add"
              label={t(`feed.point.endings.${side}`)}
              onPress={() => handleAdd(side)}
            />
          ))}
        </Box>
      </Box>
    </Sheet>
  );
}
