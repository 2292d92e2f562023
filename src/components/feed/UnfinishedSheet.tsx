import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Card, Row, Sheet } from '../ui';

interface UnfinishedSheetProps {
  number: number;
  onGoal: () => void;
  onConceded: () => void;
  onCutShort: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** The ways to settle a point that nobody scored. */
export function UnfinishedSheet({
  number,
  onGoal,
  onConceded,
  onCutShort,
  onDelete,
  onClose,
}: UnfinishedSheetProps): ReactElement {
  return (
    <Sheet title={t('feed.unfinished.title', { number })} onClose={onClose}>
      <Card>
        <Row
          icon="disc"
          color="accent"
          title={t('feed.point.endings.us')}
          details={[t('feed.unfinished.goal')]}
          onPress={onGoal}
        />
        <Row
          icon="disc-outline"
          color="them"
          title={t('feed.point.endings.them')}
          details={[t('feed.unfinished.conceded')]}
          chevron={false}
          onPress={onConceded}
        />
        <Row
          icon="timer-outline"
          title={t('feed.point.endings.cutShort')}
          details={[t('feed.unfinished.cutShort')]}
          chevron={false}
          onPress={onCutShort}
        />
        <Row
          icon="trash-outline"
          color="danger"
          title={t('feed.point.delete')}
          details={[t('feed.unfinished.mistake')]}
          chevron={false}
          onPress={onDelete}
        />
      </Card>
    </Sheet>
  );
}
