import {
  ChatWrapper,
  type ChatWrapperGenerateContextStateOptions,
  type ChatWrapperGeneratedContextState,
  type LlamaModel,
  LlamaText,
  QwenChatWrapper,
  resolveChatWrapper,
  SpecialTokensText,
} from 'node-llama-cpp';

const HY_BEGIN = '<｜hy_begin▁of▁sentence｜>';
const HY_USER = '<｜hy_User｜>';
const HY_ASSISTANT = '<｜hy_Assistant｜>';
const HY_END = '<｜hy_place▁holder▁no▁2｜>';

/** The format of Hy-MT2 1.8B, as its publisher's training template gives it. */
class HunyuanChatWrapper extends ChatWrapper {
  readonly wrapperName = 'Hunyuan';

  override generateContextState({
    chatHistory,
  }: ChatWrapperGenerateContextStateOptions): ChatWrapperGeneratedContextState {
    const turns = chatHistory.map((turn) =>
      turn.type === 'model'
        ? [new SpecialTokensText(HY_ASSISTANT), this.generateModelResponseText(turn.response)]
        : [new SpecialTokensText(HY_USER), LlamaText.fromJSON(turn.text)],
    );
    return {
      contextText: LlamaText([new SpecialTokensText(HY_BEGIN), ...turns.flat()]),
      stopGenerationTriggers: [LlamaText(new SpecialTokensText(HY_END))],
    };
  }
}

/** The two default models are known by their tokens. Any other brings its own template. */
export function chatFormatOf(model: LlamaModel): ChatWrapper {
  const knows = (token: string): boolean => model.tokenize(token, true).length === 1;
  if ([HY_BEGIN, HY_USER, HY_ASSISTANT, HY_END].every(knows)) return new HunyuanChatWrapper();
  if (['<|im_start|>', '<think>'].every(knows)) {
    return new QwenChatWrapper({ variation: '3.5', thoughts: 'discourage' });
  }
  return resolveChatWrapper(model);
}
