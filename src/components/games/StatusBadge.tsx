import type { ReactElement } from 'react';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import type { GameStatus } from '../../engine/replay';
import { t } from '../../i18n';
import { Badge, Box } from '../ui';

const PULSE: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.25 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

function LiveDot(): ReactElement {
  return (
    <Animated.View style={useReducedMotion() ? undefined : PULSE}>
      <Box width={7} height={7} borderRadius="pill" backgroundColor="accent" />
    </Animated.View>
  );
}

export function StatusBadge({ status }: { status: GameStatus }): ReactElement {
  const label = t(`games.status.${status}`);
  return status === 'live' ? (
    <Badge label={label} tone="accent" leading={<LiveDot />} />
  ) : (
    <Badge label={label} />
  );
}
