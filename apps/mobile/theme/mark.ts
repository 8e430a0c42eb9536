/** The app's mark on a 48-unit square: a rice bowl with a shoot growing from it. */
export const MARK_PATHS = {
  bowl: 'M7.5 25h33a1.5 1.5 0 0 1 1.5 1.6c-.5 6.2-4.6 11.2-11 13.2V41a1.5 1.5 0 0 1-1.5 1.5h-11A1.5 1.5 0 0 1 17 41v-1.2c-6.4-2-10.5-7-11-13.2A1.5 1.5 0 0 1 7.5 25Z',
  shoot:
    'M24.5 22c-1-9 4-15.5 13.5-16 .8 9.5-4.5 15.5-13.5 16ZM22 22c-6.5 0-10.5-4-10.5-10.5C18 11.5 22 15.5 22 22Z',
} as const;
