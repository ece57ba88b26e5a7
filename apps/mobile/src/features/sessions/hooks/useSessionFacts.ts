import type { SessionSummary } from '@/domain/sessions/session';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';

/** When it was; then how long it was listened to, and how many phrases it gave. */
export function useSessionFacts(session: SessionSummary): [string, string] {
  const { sessions } = useCatalogue();
  const formatDate = useDateFormat();
  const { startedAt, billedSeconds, phraseCount } = session;
  const duration =
    billedSeconds < 60
      ? sessions.seconds(billedSeconds)
      : sessions.minutes(Math.round(billedSeconds / 60));
  return [formatDate(startedAt, 'PPp'), `${duration} · ${sessions.phrases(phraseCount)}`];
}
