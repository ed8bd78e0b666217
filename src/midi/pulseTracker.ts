import { clamp } from '../music/math';
import { MAX_BPM, MIN_BPM } from '../music/tempo';
import { getPulsePeriodMs } from './message';

/** Lines are fitted to these numbers of recent pulses. */
const WINDOW_SIZES = [4, 8, 16, 32, 64, 128];
const MAX_PULSE_COUNT = Math.max(...WINDOW_SIZES);
/** Until this many pulses have arrived, the previous period stands unless they contradict it. */
const SETTLED_PULSE_COUNT = 24;
/** Estimates agree while their intervals of this many standard errors overlap. */
const CONFIDENCE_FACTOR = 3;
/** Assumed until the jitter can be measured. */
const INITIAL_JITTER_MS = 1.5;
const MIN_JITTER_MS = 0.05;
const MIN_OUTLIER_MS = 2;
/** This many consecutive outliers are a change of tempo, not delayed messages. */
const TEMPO_CHANGE_OUTLIER_COUNT = 3;

interface Pulse {
  index: number;
  timestamp: number;
}

/** Pulse `index` is due at `timestamp`. */
export interface PulseLine extends Pulse {
  periodMs: number;
}

/**
 * Estimates the period and phase of a jittery clock. It uses the longest window of pulses that
 * agrees with all shorter ones, so a steady clock is averaged and a change is followed quickly.
 */
export class PulseTracker {
  private pulses: Pulse[] = [];
  private outliers: Pulse[] = [];
  private jitterMs = INITIAL_JITTER_MS;
  line: PulseLine | null = null;

  constructor(private readonly initialPeriodMs: number) {}

  addPulse(pulse: Pulse): void {
    const isOutlier = this.isOutlier(pulse);
    this.outliers = isOutlier ? [...this.outliers, pulse] : [];
    if (isOutlier && this.outliers.length < TEMPO_CHANGE_OUTLIER_COUNT) return;

    this.pulses = [...this.pulses, ...(isOutlier ? this.outliers : [pulse])].slice(
      -MAX_PULSE_COUNT,
    );
    this.outliers = [];
    const isSettled = this.pulses.length >= SETTLED_PULSE_COUNT;
    if (isSettled) this.jitterMs = measureJitter(this.pulses);
    this.line = isSettled ? this.fitLongestWindow() : this.fitFirstPulses();
  }

  private isOutlier({ index, timestamp }: Pulse): boolean {
    if (!this.line || this.pulses.length < SETTLED_PULSE_COUNT) return false;
    const errorMs = Math.abs(timestamp - predictTimestamp(this.line, index));
    return errorMs > MIN_OUTLIER_MS + CONFIDENCE_FACTOR * this.jitterMs;
  }

  private fitFirstPulses(): PulseLine {
    const count = this.pulses.length;
    const initialLine = fitLine(this.pulses, this.initialPeriodMs);
    if (count < 2) return initialLine;
    const { periodMs } = fitLine(this.pulses);
    const marginMs = CONFIDENCE_FACTOR * this.jitterMs * Math.sqrt(12 / (count ** 3 - count));
    // Pulses that arrive in one batch share a timestamp, which gives no period.
    if (periodMs <= 0 || Math.abs(periodMs - this.initialPeriodMs) <= marginMs) return initialLine;
    // Noise alone must not push the tempo out of range, which would switch to half or double time.
    const inRangePeriodMs = clamp(periodMs, getPulsePeriodMs(MAX_BPM), getPulsePeriodMs(MIN_BPM));
    return fitLine(this.pulses, clamp(inRangePeriodMs, periodMs - marginMs, periodMs + marginMs));
  }

  private fitLongestWindow(): PulseLine | null {
    let bestLine = this.line;
    let lowerBound = -Infinity;
    let upperBound = Infinity;
    for (const size of WINDOW_SIZES) {
      const pulses = this.pulses.slice(-size);
      const line = fitLine(pulses);
      const margin = (CONFIDENCE_FACTOR * 2 * this.jitterMs) / Math.sqrt(pulses.length);
      lowerBound = Math.max(lowerBound, line.timestamp - margin);
      upperBound = Math.min(upperBound, line.timestamp + margin);
      if (lowerBound > upperBound) break;
      if (line.periodMs > 0) bestLine = line;
    }
    return bestLine;
  }
}

function predictTimestamp(line: PulseLine, index: number): number {
  return line.timestamp + (index - line.index) * line.periodMs;
}

/** Fits by least squares, and describes the line at the last pulse. */
function fitLine(pulses: Pulse[], fixedPeriodMs?: number): PulseLine {
  const meanIndex = getMean(pulses.map(({ index }) => index));
  const meanTimestamp = getMean(pulses.map(({ timestamp }) => timestamp));
  const periodMs =
    fixedPeriodMs ??
    getMean(pulses.map((pulse) => (pulse.index - meanIndex) * (pulse.timestamp - meanTimestamp))) /
      getMean(pulses.map((pulse) => (pulse.index - meanIndex) ** 2));
  const { index } = pulses.at(-1)!;
  return { index, timestamp: meanTimestamp + (index - meanIndex) * periodMs, periodMs };
}

/** Returns the standard deviation of the timestamps. Second differences do not depend on tempo. */
function measureJitter(pulses: Pulse[]): number {
  const periods = pulses.slice(1).map((pulse, position) => {
    const previous = pulses[position]!;
    return (pulse.timestamp - previous.timestamp) / (pulse.index - previous.index);
  });
  const squaredChanges = periods
    .slice(1)
    .map((period, position) => (period - periods[position]!) ** 2);
  // The largest few belong to changes of tempo.
  const typicalChanges = squaredChanges.sort((a, b) => a - b).slice(0, -2);
  return Math.max(MIN_JITTER_MS, Math.sqrt(getMean(typicalChanges) / 6));
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
