import type { ExplainRequest, Explanation } from '@lts/protocol';

import type { Caller } from '../accounts/tokens';
import type { ServerContext } from '../context';
import { Refusal } from '../refusal';
import { fingerprint } from '../secrets';
import { Allowance, type Claim } from './Allowance';
import { requireTimeZone } from './allowanceDay';
import { writeExplanation } from './writeExplanation';

/** Explanations that count against the allowance only when they are delivered. */
export class Explanations {
  private readonly allowance: Allowance;
  /** A client that gave up waiting asks again, and joins the work that is under way. */
  private readonly underWay = new Map<string, Promise<Explanation>>();

  constructor(private readonly context: ServerContext) {
    this.allowance = new Allowance(context.database, context.clock);
  }

  async explain(caller: Caller, request: ExplainRequest): Promise<Explanation> {
    const { requestId, phrase, lang, snippet, phraseStart, nativeLang } = request;
    const claim: Claim = {
      deviceId: caller.deviceId,
      timeZone: requireTimeZone(request.timeZone),
      isMember: (await this.context.ledger.balance(caller)).isMember,
      id: fingerprint(`${caller.deviceId}:${requestId}`),
      // Without the time zone, which may change while a request waits in the app's queue.
      bodyHash: fingerprint(
        JSON.stringify([requestId, phrase, lang, snippet, phraseStart, nativeLang]),
      ),
    };
    const key = claim.id + claim.bodyHash;
    const explanation =
      this.underWay.get(key) ??
      this.writeCounted(claim, request).finally(() => this.underWay.delete(key));
    this.underWay.set(key, explanation);
    return explanation;
  }

  private async writeCounted(claim: Claim, request: ExplainRequest): Promise<Explanation> {
    const { engines, caps } = this.context;
    const state = engines.explainer.state();
    if (state === 'none') throw new Refusal(404, 'no_explainer', 'This server has no explainer.');
    if (state !== 'ready') throw new Refusal(503, 'engine_down', `The explainer is ${state}.`);
    await caps.take('explain', claim.deviceId);
    const reservation = await this.allowance.reserve(claim);
    try {
      const explanation = await writeExplanation(request, engines);
      await this.allowance.confirm(reservation);
      return explanation;
    } catch (error) {
      const wasTried = error instanceof Refusal && error.status === 422;
      await this.allowance.giveBack(reservation, { wasTried });
      if (!wasTried) await caps.giveBack('explain', claim.deviceId);
      throw error;
    }
  }
}
