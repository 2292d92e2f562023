import { t } from '../../i18n';
import type { Player } from '../../types/records';

/** What a row says under a player's name. Whatever is not set is left out. */
export function playerDetails(
  { position, line, genderMatch }: Pick<Player, 'position' | 'line' | 'genderMatch'>,
  isMixed: boolean,
): (string | false)[] {
  return [
    t(`common.position.${position}`),
    line !== 'none' && t(`common.line.${line}`),
    isMixed && genderMatch !== 'none' && t(`common.genderMatch.${genderMatch}`),
  ];
}
