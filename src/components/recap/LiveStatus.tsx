import type { ReactElement } from 'react';
import type { GameReplay } from '../../engine/replay';
import { t } from '../../i18n';
import { playerName, playText } from '../../i18n/playText';
import type { PlayerRef } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { Box, Notice } from '../ui';

interface LiveStatusProps {
  replay: GameReplay;
  holderId: PlayerRef | undefined;
  roster: PlayersById;
}

function discText({ replay: { current, halfAfter, points }, holderId, roster }: LiveStatusProps): string {
  if (!current) return t(halfAfter === points.length ? 'plays.halfTime' : 'recap.live.between');
  if (holderId) return t('recap.live.holder', { name: playerName(roster, holderId) });
  return t(`recap.live.${current.outcome.possession}`);
}

/** Who has the disc and the latest play, for someone who follows the game. */
export function LiveStatus(props: LiveStatusProps): ReactElement {
  const { replay, roster } = props;
  const outcome = replay.points.at(-1)?.outcome;
  const action = outcome?.plays.at(-1)?.action;
  return (
    <Box aria-live="polite" width="100%" maxWidth={480} alignSelf="center" marginBottom="s">
      <Notice
        tone={replay.current?.outcome.possession === 'them' ? 'them' : 'accent'}
        icon={replay.current ? 'disc-outline' : 'time-outline'}
        message={discText(props)}
        detail={
          outcome && action
            ? playText(action, outcome, roster)
            : t('plays.point', { number: replay.points.length })
        }
        marginTop="none"
      />
    </Box>
  );
}
