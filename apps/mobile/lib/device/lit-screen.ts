import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

const TAG = 'ticket';

let usualBrightness: number | undefined;
let queue = Promise.resolve();

async function brighten(): Promise<void> {
  usualBrightness ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
  await activateKeepAwakeAsync(TAG);
}

async function restore(): Promise<void> {
  if (usualBrightness === undefined) return;
  // Android overrides the brightness for our window only; iOS changes it for the whole phone.
  if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
  else await setBrightnessAsync(usualBrightness);
  usualBrightness = undefined;
  await deactivateKeepAwake(TAG);
}

function setLit(lit: boolean): void {
  queue = queue.then(lit ? brighten : restore).catch(console.warn);
}

/** Keeps the screen awake and at full brightness while the app is in front, until released. */
export function keepScreenLit(): () => void {
  setLit(true);
  const subscription = AppState.addEventListener('change', (state) => setLit(state === 'active'));
  return () => {
    subscription.remove();
    setLit(false);
  };
}
