/** `npm run stress` runs the same tests at full size. */
export const sized = (small, full) => (process.env.FULL_SIZE ? full : small);
