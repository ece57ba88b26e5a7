import type { Lang } from '@lts/protocol';

import type { Settings } from '../../settings';
import type { Translator } from '../engines';
import { startTextModel } from './startTextModel';
import { asPlainText, LANGUAGE_NAMES, type TextModel } from './textModel';

// The instructions and sampling are those that Hy-MT2 was published with, word for word.
const SAMPLING = { temperature: 0.7, topP: 0.6, topK: 20, repeatPenalty: 1.05 };
const MAX_TOKENS = 512;

/** All of the prompt but the text itself, which comes last. */
function instruction(targetLang: Lang, context: string[]): string {
  const language = LANGUAGE_NAMES[targetLang];
  if (context.length === 0) {
    return (
      `Translate the following text into ${language}. Note that you should only output the ` +
      'translated result without any additional explanation:\n\n'
    );
  }
  return (
    `[Background Information]\n${context.map(asPlainText).join('\n')}\n\n` +
    `Please translate the following text into ${language}, taking the provided background ` +
    'information into consideration.\n\n[Source Text]\n'
  );
}

export function translatorOn(model: TextModel): Translator {
  return {
    state: () => model.state(),
    close: () => model.close(),
    async translate({ text, targetLang, context, nextContext, isLive, signal, onText }) {
      const background = context.filter((line) => line.trim() !== '' && line !== text);
      const output = await model.generate(
        {
          text: instruction(targetLang, background) + asPlainText(text),
          nextPrefix: nextContext && instruction(targetLang, nextContext),
          sampling: SAMPLING,
          maxTokens: Math.min(MAX_TOKENS, 32 + text.length * 3),
          isLive,
        },
        { signal, onText: onText && ((draft) => onText(draft.trim())) },
      );
      if (!output.isWhole) throw new Error('The translator did not finish.');
      return output.text.trim();
    },
  };
}

/** Returns at once; the translator switches on when it has loaded. */
export function startTranslator(settings: Settings): Translator {
  return translatorOn(startTextModel('translator', settings));
}
