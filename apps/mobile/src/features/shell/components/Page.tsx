import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { HeaderTitle } from '@/components/HeaderTitle';
import { RoundButton } from '@/components/RoundButton';

import { useCatalogue } from '../hooks/useCatalogue';
import { leaveScreen } from '../services/navigation';
import { Frame } from './Frame';
import { Logo } from './Logo';
import { MenuDrawer } from './MenuDrawer';

interface PageProps {
  title: string;
  isHome?: boolean;
  onBack?: () => void;
  /** Takes the menu button's place. */
  trailing?: ReactNode;
  /** For a page with a list of its own, which then sets its own gutters. */
  isFixed?: boolean;
  children: ReactNode;
}

export function Page({
  title,
  isHome,
  onBack = leaveScreen,
  trailing,
  isFixed,
  children,
}: PageProps): ReactElement {
  const { common } = useCatalogue();
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <Frame>
      <View className="flex-row items-center gap-3 px-4 py-2">
        {isHome ? <Logo /> : <RoundButton icon="back" label={common.back} onPress={onBack} />}
        <HeaderTitle>{title}</HeaderTitle>
        {trailing ?? (
          <RoundButton icon="menu" label={common.menu} onPress={() => setMenuOpen(true)} />
        )}
      </View>
      {isFixed ? (
        <View className="flex-1">{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-6 p-4 pb-8"
        >
          {children}
        </ScrollView>
      )}
      {isMenuOpen && <MenuDrawer onClose={() => setMenuOpen(false)} />}
    </Frame>
  );
}
