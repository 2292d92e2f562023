import type { ReactElement } from 'react';
import { MissedPointsSheet } from '../../components/feed/MissedPointsSheet';
import type { RepairTarget } from '../../components/feed/repairTarget';
import { useTapShield } from '../../components/ui';
import { findPlay, findPoint } from '../../engine/repair';
import { useRepairs } from '../../hooks/useRepairs';
import { AddPlay, EditPlay } from './PlayRepair';
import { PointRepair } from './PointRepair';
import type { RepairProps } from './repairProps';

interface RepairOfProps extends Omit<RepairProps, 'onFinish'> {
  target: RepairTarget;
}

/** The sheet for a target. It goes if another device deletes its subject. */
export function Repair({ target, ...given }: RepairOfProps): ReactElement | null {
  const { replay, onClose } = given;
  const { insertScoreOnlyPoint, deletePoint } = useRepairs(replay.game.id);
  const shield = useTapShield();
  const onFinish = (repair: () => void): void => {
    shield();
    onClose();
    repair();
  };
  const props = { ...given, onFinish };

  if (target.kind === 'newPoints') {
    return (
      <MissedPointsSheet
        replay={replay}
        initialAfter={target.after}
        onAdd={insertScoreOnlyPoint}
        onRemove={deletePoint}
        onClose={onClose}
      />
    );
  }
  if (target.kind === 'play') {
    const place = findPlay(replay, target.actionId);
    return place ? <EditPlay key={target.actionId} {...props} place={place} /> : null;
  }
  const replayed = findPoint(replay, target.pointId);
  if (!replayed) return null;
  if (target.kind !== 'newPlay')
    return <PointRepair key={target.pointId} {...props} kind={target.kind} replayed={replayed} />;
  return <AddPlay {...props} place={{ outcome: replayed.outcome, at: target.at }} type={target.type} />;
}
