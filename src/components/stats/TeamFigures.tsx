import type { ReactElement } from 'react';
import type { TeamCounts } from '../../engine/counts';
import { readings, TEAM_STATS, type TeamStat } from '../../engine/measures';
import { t } from '../../i18n';
import { Columns, Section } from '../ui';
import { HeadToHead } from './HeadToHead';
import { RateList } from './RateList';

const GROUPS = {
  offense: ['holdRate', 'cleanHoldRate', 'oLineConversion'],
  defense: ['breakRate', 'breakChanceRate', 'dLineConversion', 'averageHang'],
  disc: ['completionRate', 'huckRate', 'catchRate'],
} satisfies Record<string, TeamStat[]>;

/** How the team did, in one game or in many. */
export function TeamFigures({ team }: { team: TeamCounts }): ReactElement {
  const section = (group: keyof typeof GROUPS): ReactElement => (
    <Section label={t(`stats.${group}`)}>
      <RateList readings={readings(TEAM_STATS, GROUPS[group], team)} />
    </Section>
  );
  return (
    <>
      <Columns>
        {section('offense')}
        {section('defense')}
      </Columns>
      <Columns>
        <HeadToHead team={team} />
        {section('disc')}
      </Columns>
    </>
  );
}
