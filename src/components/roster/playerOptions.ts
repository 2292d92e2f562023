import { t } from '../../i18n';
import { GENDER_MATCHES, LINES, POSITIONS } from '../../types/records';

export const PLAYER_OPTIONS = {
  position: POSITIONS.map((value) => ({ value, label: t(`common.position.${value}`) })),
  line: LINES.map((value) => ({ value, label: t(`common.line.${value}`) })),
  genderMatch: GENDER_MATCHES.map((value) => ({ value, label: t(`common.genderMatch.${value}`) })),
};
