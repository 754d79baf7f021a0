// Returns the app to its first run, whether or not there is a network.
import { resetInstallStores } from '../../stores/perInstall';
import { wipeStored } from '../../stores/stored';
import { notifications } from '../platform/notifications';
import { relayChannel } from '../push/relayChannel';

export async function deleteMyData(): Promise<void> {
  // Begun together, with no await between, so that nothing can write in a gap.
  // What the relay has yet to hear is retried by the new install's `usePush`.
  const steps = [relayChannel.unregister(), notifications.cancelAll()];
  resetInstallStores();
  steps.push(wipeStored(['pendingUnregistrations']));
  await Promise.allSettled(steps);
}
