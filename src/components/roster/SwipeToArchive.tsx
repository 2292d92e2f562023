import type { ReactElement, ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { t } from '../../i18n';
import { Box, Icon, Text } from '../ui';

/** Further than a thumb drifts sideways while it scrolls. */
const ARCHIVE_DISTANCE = 110;

/** A drag to the right is left to the swipe back. */
const OUT_OF_REACH = 10_000;

const QUICK_SPRING = { mass: 0.4 };

interface SwipeToArchiveProps {
  onArchive: () => void;
  /** True from the start of a drag until the row is back in place. */
  onDragChange: (isDragged: boolean) => void;
  children: ReactNode;
}

function renderUnderlay(): ReactElement {
  return (
    <Box
      aria-hidden
      flex={1}
      flexDirection="row"
      alignItems="center"
      justifyContent="flex-end"
      gap="s"
      paddingHorizontal="l"
      backgroundColor="text"
    >
      <Icon name="archive-outline" color="onFill" />
      <Text variant="captionStrong" color="onFill">
        {t('roster.archive')}
      </Text>
    </Box>
  );
}

export function SwipeToArchive({ onArchive, onDragChange, children }: SwipeToArchiveProps): ReactElement {
  return (
    <Swipeable
      renderRightActions={renderUnderlay}
      rightThreshold={ARCHIVE_DISTANCE}
      dragOffsetFromLeftEdge={OUT_OF_REACH}
      animationOptions={QUICK_SPRING}
      onSwipeableOpenStartDrag={() => onDragChange(true)}
      onSwipeableClose={() => onDragChange(false)}
      onSwipeableOpen={onArchive}
    >
      {children}
    </Swipeable>
  );
}
