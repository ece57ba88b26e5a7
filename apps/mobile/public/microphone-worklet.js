const CHUNK_SECONDS = 0.05;

/** Hands the microphone's samples to the page in small chunks, and keeps none. */
class MicrophoneTap extends AudioWorkletProcessor {
  chunk = new Float32Array(Math.round(sampleRate * CHUNK_SECONDS));
  filled = 0;

  process([[samples = []]]) {
    for (let at = 0; at < samples.length; at++) {
      this.chunk[this.filled++] = samples[at];
      if (this.filled < this.chunk.length) continue;
      this.port.postMessage(this.chunk);
      this.filled = 0;
    }
    return true;
  }
}

registerProcessor('microphone-tap', MicrophoneTap);
