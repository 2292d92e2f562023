import type { ReactElement } from 'react';
import { PointSheet } from '../../components/feed/PointSheet';
import { RivalsSheet } from '../../components/feed/RivalsSheet';
import { UnfinishedSheet } from '../../components/feed/UnfinishedSheet';
import { useConfirm } from '../../components/ui';
import { conformPlay } from '../../engine/legality';
import type { PointReplay } from '../../engine/replay';
import { useRepairs } from '../../hooks/useRepairs';
import { t } from '../../i18n';
import type { RepairProps } from './repairProps';

interface PointRepairProps extends RepairProps {
  kind: 'point' | 'unfinished' | 'rivals';
  replayed: PointReplay;
}

export function PointRepair({
  kind,
  replayed,
  replay: { game },
  team,
  onOpen,
  onClose,
  onFinish,
}: PointRepairProps): ReactElement {
  const repairs = useRepairs(game.id);
  const confirm = useConfirm();
  const { outcome, number, rivals } = replayed;
  const pointId = outcome.point.id;
  const end = outcome.plays.length;

  const handleDelete = (): void =>
    confirm({
      title: t('feed.point.deleteTitle', { number }),
      message: t('feed.point.deleteMessage'),
      confirmLabel: t('feed.point.delete'),
      isDestructive: true,
      onConfirm: () => onFinish(() => repairs.deletePoint(pointId)),
    });

  if (kind === 'rivals') {
    const resolve = rivals.length > 0 ? repairs.resolveRivalPoints : repairs.resolveRivalRuns;
    return (
      <RivalsSheet
        replayed={replayed}
        players={team.playersById}
        onKeep={(keepId) => onFinish(() => resolve(pointId, keepId))}
        onClose={onClose}
      />
    );
  }
  if (kind === 'unfinished') {
    return (
      <UnfinishedSheet
        number={number}
        onGoal={() => onOpen({ kind: 'newPlay', pointId, at: end, type: 'goal' })}
        onConceded={() => onFinish(() => repairs.insertPlay(pointId, end, conformPlay({ type: 'opp_goal' })))}
        onCutShort={() => onFinish(() => repairs.editPoint(pointId, { cutShort: true }))}
        onDelete={handleDelete}
        onClose={onClose}
      />
    );
  }
  return (
    <PointSheet
      replayed={replayed}
      lineSize={game.playersOnField}
      team={team}
      onSave={(changes) => onFinish(() => repairs.editPoint(pointId, changes))}
      onDelete={handleDelete}
      onAddPlay={() => onOpen({ kind: 'newPlay', pointId, at: end })}
      onInsert={(offset) => onOpen({ kind: 'newPoints', after: number - 1 + offset })}
      onClose={onClose}
    />
  );
}
