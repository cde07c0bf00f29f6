import { showToast } from '../../../shared/utils/toast.util';

/** For a failure to open the dialler, the SMS composer or the share sheet. */
export function reportLaunchFailure(): void {
  showToast(
    'error',
    "We couldn't open that app. Try it from your home screen.",
  );
}
