import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { failureText } from '../../i18n/failureText';
import { Notice, useAnnounce, type SurfaceProps } from '../ui';

interface FailureNoticeProps extends SurfaceProps {
  error: Error | null;
}

/** Why a request failed: a plain sentence, over the service's own text as it was returned. */
export function FailureNotice({ error, ...surface }: FailureNoticeProps): ReactElement | null {
  useAnnounce(error && failureText(error));
  useEffect(() => {
    // The keyboard may cover the notice.
    if (error) Keyboard.dismiss();
  }, [error]);

  return error && <Notice tone="danger" message={failureText(error)} detail={error.message} {...surface} />;
}
