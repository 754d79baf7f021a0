// What stands in the way of pushed alerts, for the screens that report it.
import { createInstallStore } from './perInstall';

export const usePushState = createInstallStore({
  /** The phone does not let the app show notifications. */
  blocked: false,
  registrationFailed: false,
});
