/** Maps beats to seconds. Each conversion starts from the origin, so error never accumulates. */
export interface Timeline {
  bpm: number;
  originBeat: number;
  /** Time of `originBeat`, in seconds. */
  originTime: number;
}

export function getTimeAtBeat(timeline: Timeline, beat: number): number {
  return timeline.originTime + ((beat - timeline.originBeat) * 60) / timeline.bpm;
}

export function getBeatAtTime(timeline: Timeline, time: number): number {
  return timeline.originBeat + ((time - timeline.originTime) * timeline.bpm) / 60;
}

/** Returns a timeline at `bpm` that is on the same beat as `timeline` at `time`. */
export function changeTempoAtTime(timeline: Timeline, bpm: number, time: number): Timeline {
  return { bpm, originBeat: getBeatAtTime(timeline, time), originTime: time };
}
