import type { Action, ActionType, Side, Tag } from '../types/records';

interface ActionRule {
  /** Who must have the disc for the play to happen. */
  needs: Side;
  /** Who has it afterwards. */
  leaves: Side;
  scores: Side | null;
  actor: 'thrower' | 'defender' | null;
  hasReceiver: boolean;
  tags: readonly Tag[];
}

const ON_A_THROW: readonly Tag[] = ['huck', 'layout', 'sky', 'greatest'];
const ours = { needs: 'us', actor: 'thrower', scores: null } as const;
const theirs = { needs: 'them', hasReceiver: false, scores: null } as const;

export const ACTION_RULES: Record<ActionType, ActionRule> = {
  pass: { ...ours, leaves: 'us', hasReceiver: true, tags: ON_A_THROW },
  goal: { ...ours, leaves: 'us', hasReceiver: true, tags: ON_A_THROW, scores: 'us' },
  drop: { ...ours, leaves: 'them', hasReceiver: true, tags: ON_A_THROW },
  throwaway: { ...ours, leaves: 'them', hasReceiver: false, tags: ['huck', 'greatest'] },
  stall: { ...ours, leaves: 'them', hasReceiver: false, tags: [] },
  block: { ...theirs, leaves: 'us', actor: 'defender', tags: ['layout', 'sky'] },
  callahan: { ...theirs, leaves: 'us', actor: 'defender', tags: ['layout', 'sky', 'callahan'], scores: 'us' },
  opp_turn: { ...theirs, leaves: 'us', actor: null, tags: [] },
  opp_goal: { ...theirs, leaves: 'them', actor: null, tags: ['callahan'], scores: 'them' },
};

/** Why a play is amber. */
export type Flag = 'theyHadDisc' | 'weHadDisc' | 'afterScore';

export type PointResult = Side | 'open';

export interface Situation {
  possession: Side;
  result: PointResult;
}

/** The one legality check: it flags a logged play and disables a tracker button. */
export function flagFor(type: ActionType, { possession, result }: Situation): Flag | null {
  if (result !== 'open') return 'afterScore';
  if (ACTION_RULES[type].needs === possession) return null;
  return possession === 'us' ? 'weHadDisc' : 'theyHadDisc';
}

export type PlayDetails = Pick<Action, 'type' | 'actorId' | 'receiverId' | 'tags'>;

/** Drops the players and tags that the play's type has no use for. Our Callahan always carries its tag. */
export function conformPlay({
  type,
  actorId = null,
  receiverId = null,
  tags = [],
}: Partial<PlayDetails> & Pick<Action, 'type'>): PlayDetails {
  const rule = ACTION_RULES[type];
  return {
    type,
    actorId: rule.actor ? actorId : null,
    receiverId: rule.hasReceiver ? receiverId : null,
    tags: rule.tags.filter((tag) => tags.includes(tag) || isTagLocked(type, tag)),
  };
}

export function isTagLocked(type: ActionType, tag: Tag): boolean {
  return type === 'callahan' && tag === 'callahan';
}

export function isTheirCallahan({ type, tags }: Pick<Action, 'type' | 'tags'>): boolean {
  return type === 'opp_goal' && tags.includes('callahan');
}
