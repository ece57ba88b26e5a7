import { InferenceSession } from 'onnxruntime-node';

// Unless told otherwise before its first session, ONNX Runtime reports usage to its maker.
process.env.ORT_DISABLE_TELEMETRY = '1';

/** Idle threads sleep rather than spin, since several engines share the cores. */
export function openSession(path: string, threads: number): Promise<InferenceSession> {
  return InferenceSession.create(path, {
    intraOpNumThreads: threads,
    interOpNumThreads: 1,
    // The runtime would plan, and keep, a memory layout for every input shape that it meets.
    enableMemPattern: false,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}
