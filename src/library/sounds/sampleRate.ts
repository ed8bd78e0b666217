/** In hertz. It is the native rate of most phones and computers. */
export const SAMPLE_RATE = 48_000;
