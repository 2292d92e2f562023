import { t } from '.';
import type { ExportWords } from '../csv/export/words';
import { statName } from './statText';

export const exportWords: ExportWords = {
  unknownPlayer: t('common.unknownPlayer'),
  pull: t('sharing.pull'),
  column: (column) => t(`sharing.column.${column}`),
  stat: statName,
  side: (isOffense) => t(isOffense ? 'plays.offense' : 'plays.defense'),
  play: (type) => t(`plays.type.${type}`),
  tag: (tag) => t(`plays.tag.${tag}`),
  pullOutcome: (outcome) => t(`plays.pullOutcome.${outcome}`),
  note: (note) => t(`sharing.note.${note}`),
};
