import { useState } from 'react';
import type { ProgressListener } from '../workflows/progress';

/** Keeps whole percents, so that most progress reports cause no render. */
export function useProgress(): [percent: number, onProgress: ProgressListener] {
  const [percent, setPercent] = useState(0);
  return [percent, fraction => setPercent(Math.floor(fraction * 100))];
}
