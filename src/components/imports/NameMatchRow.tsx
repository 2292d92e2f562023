import type { ReactElement } from 'react';
import type { NameMatch } from '../../csv/season/matches';
import { t } from '../../i18n';
import { Badge, Row, type IconName } from '../ui';

interface NameMatchRowProps {
  match: NameMatch;
  onChange: (match: NameMatch) => void;
}

function describe(match: NameMatch): { icon: IconName; text: string } {
  if (match.kind === 'unknown')
    return { icon: 'help-circle-outline', text: t('imports.games.match.unknown') };
  if (match.kind === 'player') {
    const { name, number } = match.player;
    return { icon: 'link-outline', text: t('imports.games.match.player', { name, number }) };
  }
  return match.active
    ? { icon: 'person-add-outline', text: t('imports.games.match.numbered', { number: match.number }) }
    : { icon: 'archive-outline', text: t('imports.games.match.archived') };
}

export function NameMatchRow({ match, onChange }: NameMatchRowProps): ReactElement {
  const { icon, text } = describe(match);
  const guess = match.kind === 'player' && match.isGuess ? t('imports.games.match.guess') : null;
  return (
    <Row
      icon={icon}
      title={match.name}
      label={[match.name, text, guess].filter(Boolean).join(', ')}
      details={[text]}
      trailing={guess !== null && <Badge label={guess} tone="accent" />}
      onPress={() => onChange(match)}
    />
  );
}
