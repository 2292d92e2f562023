import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { playerLabel } from '../../i18n/playText';
import type { Player } from '../../types/records';
import { Chip, ChipGroup, Section, Sheet, Text } from '../ui';

interface SubstitutionSheetProps {
  players: readonly Player[];
  onField: readonly string[];
  onSubstitute: (outId: string, inId: string) => void;
  onClose: () => void;
}

export function SubstitutionSheet({
  players,
  onField,
  onSubstitute,
  onClose,
}: SubstitutionSheetProps): ReactElement {
  const [outId, setOutId] = useState<string>();
  const line = players.filter(({ id }) => onField.includes(id));
  const bench = players.filter(({ id, active }) => active && !onField.includes(id));
  return (
    <Sheet title={t('tracker.sub.title')} onClose={onClose}>
      <Text variant="caption">{t(bench.length > 0 ? 'tracker.sub.hint' : 'tracker.sub.noBench')}</Text>
      <Section label={t('tracker.sub.off')}>
        <ChipGroup role="radiogroup" label={t('tracker.sub.off')}>
          {line.map((player) => (
            <Chip
              key={player.id}
              role="radio"
              label={playerLabel(player)}
              selected={player.id === outId}
              onPress={() => setOutId(player.id)}
            />
          ))}
        </ChipGroup>
      </Section>
      {bench.length > 0 && (
        <Section label={t('tracker.sub.on')}>
          <ChipGroup label={t('tracker.sub.on')}>
            {bench.map((player) => (
              <Chip
                key={player.id}
                label={playerLabel(player)}
                disabled={!outId}
                onPress={() => outId && onSubstitute(outId, player.id)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </Sheet>
  );
}
