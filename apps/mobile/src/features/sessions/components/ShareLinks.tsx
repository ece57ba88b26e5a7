import type { ReactElement } from 'react';
import { type TextStyle, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import type { ShareLink } from '@/domain/sessions/session';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue, useDateFormat } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { useServices } from '@/features/shell/hooks/useServices';
import { queryKeys } from '@/features/shell/services/queryKeys';
import { showNotice } from '@/features/shell/services/toasts';

import { sendLink, WAY_TO_SEND } from '../services/sendLink';
import { noteRevocations, pendingRevocations } from '../services/shareLinks';

/** The font would draw 7x4 in a link as 7×4. */
const AS_TYPED: TextStyle = { fontVariant: ['no-contextual'] };

function LinkPanel({ link, isPending }: { link: ShareLink; isPending: boolean }): ReactElement {
  const { share } = useCatalogue().sessions;
  const services = useServices();
  const made = share.made(useDateFormat()(link.createdAt, 'PPp'));
  const revoke = useAction(() => noteRevocations(services, [link]));
  const send = useAction(
    async () => {
      await sendLink(link.url);
      if (WAY_TO_SEND === 'copy') showNotice(share.copied);
    },
    () => share.sendFailed,
  );
  return (
    <Panel role="group" aria-label={made}>
      <View>
        <AppText variant="caption" tone="muted">
          {made}
        </AppText>
        {link.revoked ? (
          <AppText role="status" variant="secondary" tone={isPending ? 'warning' : 'muted'}>
            {isPending ? share.revoking : share.revoked}
          </AppText>
        ) : (
          <AppText selectable variant="secondary" tone="primary" style={AS_TYPED}>
            {link.url}
          </AppText>
        )}
      </View>
      {!link.revoked && (
        <View className="flex-row gap-3">
          <Button
            isCompact
            tone="primary"
            label={share[WAY_TO_SEND]}
            onPress={send.run}
            className="flex-1"
          />
          <Button
            isCompact
            tone="danger"
            label={share.revoke}
            onPress={revoke.run}
            className="flex-1"
          />
        </View>
      )}
    </Panel>
  );
}

export function ShareLinks({ sessionId }: { sessionId: string }): ReactElement[] | undefined {
  const services = useServices();
  const { data } = useLocalQuery(
    queryKeys.shareLinks(sessionId),
    ['shareLinks'],
    async ({ shareLinks }) => ({
      links: await shareLinks.list(sessionId),
      pending: await pendingRevocations(services),
    }),
  );
  return data?.links.map((link) => (
    <LinkPanel key={link.id} link={link} isPending={data.pending.includes(link.id)} />
  ));
}
