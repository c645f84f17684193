import { readFileSync, renameSync, writeFileSync } from 'node:fs';

/** A movable clock. Its offset is a file, because each emulated function is its own process. */
export function createFileClock(offsetPath) {
  return {
    now: () => Date.now() + Number(readFileSync(offsetPath, 'utf8')),
    setOffset(offsetMs) {
      // Renaming is atomic, so a reader never sees a partial file.
      writeFileSync(`${offsetPath}.new`, String(offsetMs));
      renameSync(`${offsetPath}.new`, offsetPath);
    },
  };
}
