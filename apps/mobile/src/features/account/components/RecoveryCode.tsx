import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { showNotice, showProblem } from '@/features/shell/services/toasts';
import { useIsCramped } from '@/theme/useIsCramped';

/** Four of its eight groups, with the dash that follows them. */
const HALF_LENGTH = 20;

export function RecoveryCode({ code }: { code: string }): ReactElement {
  const { account } = useCatalogue();
  const copy = useAction(async () => {
    if (await setStringAsync(code)) showNotice(account.copied);
    else showProblem(account.copyFailed);
  });
  return (
    <Panel>
      <AppText
        selectable
        isBold
        variant={useIsCramped() ? 'secondary' : 'header'}
        lang="en"
        testID="recovery-code"
        className="text-center"
      >
        {`${code.slice(0, HALF_LENGTH - 1)}\n${code.slice(HALF_LENGTH)}`}
      </AppText>
      <Button isCompact tone="primary" icon="copy" label={account.copy} onPress={copy.run} />
    </Panel>
  );
}
