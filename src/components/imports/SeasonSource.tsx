import type { ReactElement } from 'react';
import { CsvError } from '../../csv/errors';
import { DATE_ORDERS, type DateOrder } from '../../csv/season/types';
import { t } from '../../i18n';
import { describeCsvError } from '../../i18n/csvProblems';
import { Button, EmptyState, Screen } from '../ui';
import { ReadFailure } from './ReadFailure';

interface SeasonSourceProps {
  error: Error | null;
  isReading: boolean;
  onChooseFile: () => void;
  onDateOrder: (order: DateOrder) => void;
}

export function SeasonSource({
  error,
  isReading,
  onChooseFile,
  onDateOrder,
}: SeasonSourceProps): ReactElement {
  const isAsking = error instanceof CsvError && error.failure.code === 'ambiguousDate';
  const chooseButton = (
    <Button
      kind={isAsking ? 'secondary' : 'primary'}
      icon="document-outline"
      label={t('imports.choose')}
      busy={isReading}
      onPress={onChooseFile}
    />
  );
  return (
    <Screen title={t('imports.games.title')} footer={chooseButton}>
      {isAsking ? (
        <EmptyState
          icon="calendar-outline"
          title={t('imports.games.dateTitle')}
          message={describeCsvError(error)}
        >
          {DATE_ORDERS.map((order) => (
            <Button
              key={order}
              label={t(`imports.games.dateOrder.${order}`)}
              onPress={() => onDateOrder(order)}
            />
          ))}
        </EmptyState>
      ) : (
        <>
          {error && <ReadFailure error={error} />}
          <EmptyState
            icon="download-outline"
            title={t('imports.games.introTitle')}
            message={t('imports.games.intro')}
          />
        </>
      )}
    </Screen>
  );
}
