import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { attemptWithin } from '../../utils/attempt.js';

/** iOS may wait 5 s for an answer, and then reports no connection rather than no answer. */
const ANSWER_WITHIN_MS = 1000;

/**
 * False only when the device says that it has no network. `isConnected` will not do: Android
 * gives false for a kind of network that it does not know, and for a check that failed.
 */
export const isOnline = () =>
  attemptWithin(
    ANSWER_WITHIN_MS,
    async () => (await getNetworkStateAsync()).type !== NetworkStateType.NONE,
    true,
  );
