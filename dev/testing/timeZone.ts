import { runInThisContext } from 'node:vm';

/** Sets the IANA time zone until the current test ends. The default is UTC. */
export function setTimeZone(timeZone: string): void {
  // Jest gives a test a copy of `process`, on which setting TZ has no effect.
  const nodeProcess: NodeJS.Process = runInThisContext('process');
  nodeProcess.env.TZ = timeZone;
}
