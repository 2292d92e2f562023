import type { ReactElement } from 'react';
import { CsvError } from '../../csv/errors';
import { t } from '../../i18n';
import { describeCsvError } from '../../i18n/csvProblems';
import { Notice } from '../ui';

interface ReadFailureProps {
  error: Error;
}

export function ReadFailure({ error }: ReadFailureProps): ReactElement {
  const message = error instanceof CsvError ? describeCsvError(error) : t('imports.unreadable');
  return <Notice tone="danger" message={message} detail={t('imports.unchanged')} />;
}
