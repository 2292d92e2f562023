import type { ReactElement } from 'react';
import { PlaySheet } from '../../components/feed/PlaySheet';
import { conformPlay } from '../../engine/legality';
import {
  likelyPlay,
  linkedPlays,
  linksAcross,
  playFor,
  type Place,
  type PlayPlace,
} from '../../engine/repair';
import { useRepairs } from '../../hooks/useRepairs';
import type { ActionType } from '../../types/records';
import type { RepairProps } from './repairProps';
import { useDeletePlay } from './usePlayRepairs';

interface EditPlayProps extends RepairProps {
  place: PlayPlace;
}

export function EditPlay({ place, replay, team, onOpen, onClose, onFinish }: EditPlayProps): ReactElement {
  const { editPlay } = useRepairs(replay.game.id);
  const deletePlay = useDeletePlay(replay.game.id);
  const { action } = place.play;
  return (
    <PlaySheet
      initial={conformPlay(action)}
      links={linkedPlays(place)}
      lineIds={place.outcome.played}
      team={team}
      existing={{
        onDelete: () => onFinish(() => deletePlay(action.id)),
        onInsert: (offset) => onOpen({ kind: 'newPlay', pointId: action.pointId, at: place.at + offset }),
      }}
      onSave={(play, keepsChain) => onFinish(() => editPlay(action.id, play, keepsChain))}
      onClose={onClose}
    />
  );
}

interface AddPlayProps extends RepairProps {
  place: Place;
  /** By default, the likeliest. */
  type?: ActionType;
}

export function AddPlay({ place, type, replay, team, onClose, onFinish }: AddPlayProps): ReactElement {
  const { insertPlay } = useRepairs(replay.game.id);
  const { outcome, at } = place;
  return (
    <PlaySheet
      initial={type ? playFor(place, type) : likelyPlay(place)}
      links={linksAcross(place)}
      lineIds={outcome.played}
      team={team}
      onSave={(play, keepsChain) => onFinish(() => insertPlay(outcome.point.id, at, play, keepsChain))}
      onClose={onClose}
    />
  );
}
