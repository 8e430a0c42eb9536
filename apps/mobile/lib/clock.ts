import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

const STORAGE_KEY = 'clock-offset';
const TOLERANCE_MS = 500;

/** How far the server's clock is ahead of the phone's. */
const useOffset = create<number>(() => 0);

export async function restoreClock(): Promise<void> {
  useOffset.setState(Number(await AsyncStorage.getItem(STORAGE_KEY)) || 0, true);
}

/** The server stamped its answer between `sentAt` and now; an offset that fits that is kept. */
export function noteServerTime(serverTime: string, sentAt: number): void {
  const stamped = Date.parse(serverTime);
  const least = stamped - Date.now();
  const most = stamped - sentAt;
  const offset = useOffset.getState();
  if (Number.isNaN(stamped) || (offset >= least - TOLERANCE_MS && offset <= most + TOLERANCE_MS))
    return;
  useOffset.setState(least, true);
  void AsyncStorage.setItem(STORAGE_KEY, String(least));
}

/** What the server's clock read when the phone's read `phoneMs`. */
export function onServerClock(phoneMs: number): number {
  return phoneMs + useOffset.getState();
}

/** The server's time in epoch milliseconds, whatever the phone's clock says. */
export function serverNow(): number {
  return onServerClock(Date.now());
}

/** `serverNow()`, read again at each whole `everyMs` and whenever the offset is corrected. */
export function useNow(everyMs = 1000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = (): void => {
      timer = setTimeout(tick, everyMs - (serverNow() % everyMs));
    };
    const tick = (): void => {
      clearTimeout(timer);
      setNow(serverNow());
      schedule();
    };
    schedule();
    const unsubscribe = useOffset.subscribe(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}
