import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { Button, Card } from '../ui';

interface ShortListProps<T> {
  items: readonly T[];
  limit: number;
  /** Gives a keyed row. */
  children: (item: T) => ReactElement;
}

/** A card of a list's first rows, with a button for the rest. */
export function ShortList<T>({ items, limit, children }: ShortListProps<T>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  // The button takes a row itself, so it never stands in for just one.
  const isCut = !isOpen && items.length > limit + 1;
  return (
    <Card>
      {(isCut ? items.slice(0, limit) : items).map((item) => children(item))}
      {isCut && (
        <Button
          kind="quiet"
          label={t('stats.showAll', { count: items.length })}
          onPress={() => setOpen(true)}
        />
      )}
    </Card>
  );
}
