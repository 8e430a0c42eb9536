import type { ComponentType } from 'react';

export interface ScreenEntry {
  /** `() => import('@/app/…')`, so that the web app fetches a screen when it is first opened. */
  load: () => Promise<{ default: ComponentType<never> }>;
  /** The screen's link, without the leading slash. */
  path: string;
  /** Opens without a session. Any other screen shows sign-in first, and then itself. */
  signedOut?: true;
}

/** The screens that one area of the app adds to the root stack. */
export type Area<Params> = Record<keyof Params, ScreenEntry>;
