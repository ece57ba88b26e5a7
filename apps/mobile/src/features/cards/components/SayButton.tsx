import type { Lang } from '@lts/protocol';
import { type ReactElement, useEffect } from 'react';

import { RoundButton } from '@/components/RoundButton';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useServices, useWatched } from '@/features/shell/hooks/useServices';
import { showNotice, showProblem } from '@/features/shell/services/toasts';

interface SayButtonProps {
  text: string;
  lang: Lang;
  label: string;
}

/** Says a text in the device's voice, but never into a live microphone. */
export function SayButton({ text, lang, label }: SayButtonProps): ReactElement {
  const { cards, common } = useCatalogue();
  const { deviceVoice, microphone } = useServices();
  const isListening = useWatched(microphone.isLive);
  useEffect(() => () => void deviceVoice.stop(), [deviceVoice, isListening]);

  function say(): void {
    if (isListening) return showNotice(cards.silentWhileListening);
    deviceVoice.say(text, lang).catch(() => showProblem(cards.noVoice(common.languageNames[lang])));
  }

  return (
    <RoundButton
      icon={isListening ? 'muted' : 'speak'}
      tone={isListening ? 'plain' : 'primary'}
      label={label}
      onPress={say}
    />
  );
}
