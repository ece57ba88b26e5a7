import { router } from 'expo-router';

export const paths = {
  home: '/',
  listen: '/listen',
  faceToFace: '/face-to-face',
  review: '/review',
  deck: '/deck',
  sessions: '/sessions',
  session: (id: string, segmentId?: string | null) =>
    `/sessions/${encodeURIComponent(id)}${segmentId ? `?line=${encodeURIComponent(segmentId)}` : ''}`,
  goldDays: '/gold-days',
  recap: '/recap',
  shadowing: (cardId: string) => `/shadowing/${encodeURIComponent(cardId)}`,
  purchase: '/purchase',
  account: '/account',
  settings: '/settings',
  privacy: '/privacy',
  credits: '/credits',
} as const;

/** A page opened from a link has nothing behind it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace(paths.home);
}
