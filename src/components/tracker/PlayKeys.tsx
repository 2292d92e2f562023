import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { ActionType, PlayerRef } from '../../types/records';
import { Key, KeyRow } from './Key';

/** What the next tap on a player answers. */
export type Question = 'drop' | 'callahan' | 'puller';

export interface PlayHandlers {
  onAsk: (question: Question) => void;
  onPlay: (type: ActionType, playerId?: PlayerRef) => void;
  onTheirCallahan: () => void;
  onUndo: () => void;
}

export interface PlayKeysProps extends PlayHandlers {
  canThrow: boolean;
  canDrop: boolean;
  canDefend: boolean;
  question: Question | null;
}

/** The plays that are not on a player's tile: our turnovers above, the defense below. */
export function PlayKeys({
  canThrow,
  canDrop,
  canDefend,
  question,
  onAsk,
  onPlay,
  onTheirCallahan,
  onUndo,
}: PlayKeysProps): ReactElement {
  return (
    <>
      <KeyRow>
        <Key title={t('plays.type.throwaway')} disabled={!canThrow} onPress={() => onPlay('throwaway')} />
        <Key
          title={t(canDrop && !canThrow ? 'tracker.droppedPull' : 'plays.type.drop')}
          isFilled={question === 'drop'}
          disabled={!canDrop}
          onPress={() => onAsk('drop')}
        />
        <Key title={t('plays.type.stall')} disabled={!canThrow} onPress={() => onPlay('stall')} />
        <Key title={t('tracker.theirCallahan')} tone="them" disabled={!canThrow} onPress={onTheirCallahan} />
      </KeyRow>
      <KeyRow>
        <Key title={t('plays.type.opp_turn')} disabled={!canDefend} onPress={() => onPlay('opp_turn')} />
        <Key
          title={t('plays.type.opp_goal')}
          tone="them"
          disabled={!canDefend}
          onPress={() => onPlay('opp_goal')}
        />
        <Key
          title={t('plays.type.callahan')}
          tone="accent"
          isFilled={question === 'callahan'}
          disabled={!canDefend}
          onPress={() => onAsk('callahan')}
        />
        <Key title={t('common.undo')} icon="arrow-undo" onPress={onUndo} />
      </KeyRow>
    </>
  );
}
