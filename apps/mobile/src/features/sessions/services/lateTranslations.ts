import type { TranslatedBy } from '@lts/protocol';

import { BackendError } from '@/domain/ports/backend';
import type { Services } from '@/domain/ports/services';
import type { Segment } from '@/domain/sessions/session';

const LINES_PER_ROUND = 20;

/** What the stream sends for a line that nothing could translate. */
const NO_TRANSLATION = { text: '', by: 'dictionary' } as const;

/** Asks for the lines' translations in turn. Says whether it got through, or must be tried again. */
export async function translateLateLines(
  services: Services,
  lines: Segment[],
  keep: (line: Segment, text: string, by: TranslatedBy) => unknown,
): Promise<boolean> {
  for (const line of lines) {
    const { text, lang, translationLang } = line;
    const answer = await services
      .backend()
      .translate({ phrase: text, snippet: text, lang, nativeLang: translationLang! })
      .catch((error: unknown) =>
        error instanceof BackendError && error.status === 400 ? NO_TRANSLATION : null,
      );
    if (!answer) return false;
    await keep(line, answer.text, answer.by);
  }
  return true;
}

/** For finished Sessions; one under way asks for its own. */
export async function translateStoredLines(services: Services): Promise<boolean> {
  const { store } = services;
  for (;;) {
    const lines = await store.read(({ segments }) => segments.untranslated(LINES_PER_ROUND));
    if (lines.length === 0) return true;
    const isThrough = await translateLateLines(services, lines, ({ id }, translation, by) =>
      store.write(({ segments }) => segments.update(id, { translation, translationBy: by })),
    );
    if (!isThrough) return false;
  }
}
