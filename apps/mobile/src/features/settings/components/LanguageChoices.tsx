import { type Lang, LANGS } from '@lts/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Panel } from '@/components/Panel';
import type { Profile } from '@/domain/profile';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useProfile, useServices } from '@/features/shell/hooks/useServices';
import { showProblem } from '@/features/shell/services/toasts';
import { ownNameOf } from '@/strings';

export function LanguageChoices(): ReactElement {
  const { common, onboarding } = useCatalogue();
  const { profile } = useServices();
  const { nativeLang, sourceLangs } = useProfile();

  function change(changes: Partial<Profile>): void {
    profile.update(changes).catch(() => showProblem(common.saveFailed));
  }

  function toggleHeard(toggled: Lang): void {
    const heard = LANGS.filter((lang) => sourceLangs.includes(lang) !== (lang === toggled));
    if (heard.length === 0) showProblem(onboarding.needOneLanguage);
    else change({ sourceLangs: heard });
  }

  return (
    <Panel>
      <AppText isBold>{onboarding.nativeLang}</AppText>
      <View
        role="radiogroup"
        aria-label={onboarding.nativeLang}
        className="flex-row flex-wrap gap-2"
      >
        {LANGS.map((lang) => (
          <Chip
            key={lang}
            lang={lang}
            label={ownNameOf(lang)}
            isChosen={lang === nativeLang}
            onPress={() => change({ nativeLang: lang })}
          />
        ))}
      </View>
      <AppText isBold>{onboarding.sourceLangs}</AppText>
      <View role="group" aria-label={onboarding.sourceLangs} className="flex-row flex-wrap gap-2">
        {LANGS.map((lang) => (
          <Chip
            key={lang}
            role="checkbox"
            label={common.languageNames[lang]}
            isChosen={sourceLangs.includes(lang)}
            onPress={() => toggleHeard(lang)}
          />
        ))}
      </View>
    </Panel>
  );
}
