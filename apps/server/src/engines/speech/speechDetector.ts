/** The detector judges 32 ms at a time. */
export const FRAME_SAMPLES = 512;

/** What the detector carries from frame to frame. The stream keeps it, so a restart loses nothing. */
export interface DetectorMemory {
  state: Float32Array;
  context: Float32Array;
}

export interface DetectionJob {
  /** A whole number of frames. */
  samples: Int16Array;
  memory?: DetectorMemory;
}

export interface Detection {
  /** That someone speaks, for each frame. */
  probabilities: number[];
  memory?: DetectorMemory;
}

export interface SpeechDetector {
  detect(job: DetectionJob, signal: AbortSignal): Promise<Detection>;
}
