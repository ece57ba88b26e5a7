import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Panel } from './Panel';

interface MessagePanelProps {
  title: string;
  detail?: string;
  /** A button that says what to do next. */
  children?: ReactNode;
}

/** An empty or error state. */
export function MessagePanel({ title, detail, children }: MessagePanelProps): ReactElement {
  return (
    <Panel>
      <AppText isBold>{title}</AppText>
      {!!detail && (
        <AppText variant="secondary" tone="muted">
          {detail}
        </AppText>
      )}
      {children}
    </Panel>
  );
}
