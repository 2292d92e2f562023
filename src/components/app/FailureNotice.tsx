import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { failureText } from '../../i18n/failureText';
import { Notice } from '../ui';
import type { SurfaceProps } from '../ui/restyle';

interface FailureNoticeProps extends SurfaceProps {
  error: Error | null;
}

/** Why a request failed: a plain sentence, over the service's own text as it was returned. */
export function FailureNotice({ error, ...surface }: FailureNoticeProps): ReactElement | null {
  useEffect(() => {
    if (!error) return;
    // The keyboard may cover the notice, and a phone's screen reader does not read a new alert by itself.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(failureText(error));
  }, [error]);

  return error && <Notice tone="danger" message={failureText(error)} detail={error.message} {...surface} />;
}
