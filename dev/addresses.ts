export const LOOPBACK_HOST = '127.0.0.1';
export const METRO_PORT = 8081;
export const API_PORT = Number(process.env.API_PORT || 8000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 5173);

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
