import { useState, type ReactElement } from 'react';
import type { Stat } from '../../engine/measures';
import { t } from '../../i18n';
import { statName } from '../../i18n/statText';
import { Press, Sheet, Text, type PressProps } from '../ui';

interface ExplainedProps extends Omit<PressProps, 'role' | 'onPress'> {
  stat: Stat;
}

/** Wraps a stat, so that a tap explains it in a sentence. */
export function Explained({ stat, ...press }: ExplainedProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Press role="button" feedback="fill" onPress={() => setOpen(true)} {...press} />
      {isOpen && (
        <Sheet title={statName(stat)} onClose={() => setOpen(false)}>
          <Text marginBottom="l">{t(`stats.stat.${stat}.about`)}</Text>
        </Sheet>
      )}
    </>
  );
}
