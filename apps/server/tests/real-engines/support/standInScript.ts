import type { TextModel } from '../../../src/engines/text/textModel';

export const GREEDY = { temperature: 0, topP: 1, topK: 1, repeatPenalty: 1 };
export const QUESTION = 'What is the capital of France? Answer in one short sentence.';
export const ANSWER = 'The capital of France is Paris.';

/** The stand-in cannot translate, so it is asked something to which its answer passes for that. */
export function withScriptedPrompts(model: TextModel, script: { text: string }): TextModel {
  return {
    state: () => model.state(),
    close: () => model.close(),
    generate: (prompt, options) =>
      model.generate({ ...prompt, ...script, sampling: GREEDY, nextPrefix: undefined }, options),
  };
}
