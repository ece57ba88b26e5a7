import { ensureHubModel, type HubModel, type ModelStore } from '../../models/hub';
import type { CallContext } from '../../process/messages';

const PERCENT_STEP = 10;

export type DownloadMethods = {
  /** Gives what went wrong, if anything. */
  download(model: HubModel, context: CallContext): Promise<string | null>;
};

/** Downloads apart from the server, which a full disk would otherwise bring down. */
export async function load(store: ModelStore): Promise<DownloadMethods> {
  return {
    download(model, { report }) {
      let lastStep = -1;
      const onProgress = (percent: number): void => {
        const step = Math.floor(percent / PERCENT_STEP);
        if (step <= lastStep) return;
        lastStep = step;
        report(step * PERCENT_STEP);
      };
      return ensureHubModel(model, { ...store, onProgress }).then(
        () => null,
        (error: Error) => error.message,
      );
    },
  };
}
