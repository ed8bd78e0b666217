let timer: ReturnType<typeof setInterval> | undefined;

/** Each message is an interval in milliseconds, or null to stop. */
addEventListener('message', ({ data: intervalMs }: MessageEvent<number | null>) => {
  clearInterval(timer);
  if (intervalMs !== null) timer = setInterval(() => postMessage(null), intervalMs);
});
