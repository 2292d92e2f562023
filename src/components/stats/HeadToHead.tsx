import type { ReactElement } from 'react';
import { TARGET } from '../../config/theme';
import type { TeamCounts } from '../../engine/counts';
import { share, theirBreaks, theirHolds, theirTurnovers, turns } from '../../engine/figures';
import { readings, TEAM_STATS, type Reading, type Stat } from '../../engine/measures';
import { TURN_KINDS } from '../../engine/story';
import { t } from '../../i18n';
import { figureText, readingText, statName } from '../../i18n/statText';
import { Meter } from '../charts/Meter';
import { Box, Card, Section, Surface, Text } from '../ui';
import { Explained } from './Explained';

interface ComparisonProps {
  stat: Stat;
  ours: number;
  theirs: number;
}

function Comparison({ stat, ours, theirs }: ComparisonProps): ReactElement {
  const name = statName(stat);
  const of = ours + theirs;
  return (
    <Explained
      stat={stat}
      label={t('stats.versus', { name, ours, theirs })}
      paddingHorizontal="l"
      paddingVertical="m"
      gap="xs"
    >
      <Box flexDirection="row" alignItems="center">
        <Text variant="jersey" color="accent" flex={1}>
          {ours}
        </Text>
        <Text>{name}</Text>
        <Text variant="jersey" color="them" flex={1} textAlign="right">
          {theirs}
        </Text>
      </Box>
      <Meter
        parts={[
          { share: share({ made: ours, of }), color: 'accent' },
          { share: share({ made: theirs, of }), color: 'them' },
        ]}
      />
    </Explained>
  );
}

function TurnKinds({ title, kinds }: { title: string; kinds: Reading[] }): ReactElement {
  return (
    <Box flex={1} paddingTop="m">
      <Text variant="label" marginHorizontal="l">
        {title}
      </Text>
      {kinds.map(({ stat, figure }) => (
        <Explained
          key={stat}
          stat={stat}
          label={readingText({ stat, figure })}
          flexDirection="row"
          alignItems="center"
          minHeight={TARGET}
          paddingHorizontal="l"
        >
          <Text flex={1}>{statName(stat)}</Text>
          <Text variant="jersey">{figureText(figure)}</Text>
        </Explained>
      ))}
    </Box>
  );
}

/** Our holds, breaks and turnovers beside theirs. */
export function HeadToHead({ team }: { team: TeamCounts }): ReactElement {
  return (
    <Section label={t('stats.headToHead')}>
      <Card>
        <Comparison stat="holds" ours={team.holds} theirs={theirHolds(team)} />
        <Comparison stat="breaks" ours={team.breaks} theirs={theirBreaks(team)} />
        <Comparison stat="turns" ours={turns(team)} theirs={theirTurnovers(team)} />
        <Box flexDirection="row">
          <TurnKinds title={t('stats.ourTurns')} kinds={readings(TEAM_STATS, TURN_KINDS, team)} />
          <Surface variant="ruleRight" />
          <TurnKinds
            title={t('stats.theirTurns')}
            kinds={readings(TEAM_STATS, ['blocks', 'unforced'], team)}
          />
        </Box>
      </Card>
    </Section>
  );
}
