import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls while the app has no activity, and then there is no display to hold.
const ignore = () => undefined;

export function keepAwake(): () => void {
  // A tag for each hold, so that a screen that is closing cannot release the next one's.
  const tag = randomUUID();
  const held = activateKeepAwakeAsync(tag).catch(ignore);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
