import '../../global.css';

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PurchaseUpkeep } from '@/features/purchase/components/PurchaseUpkeep';
import { SessionUpkeep } from '@/features/sessions/components/SessionUpkeep';
import { CardUpkeep } from '@/features/cards/components/CardUpkeep';
import { CardSheetHost } from '@/features/cards/components/sheet/CardSheetHost';
import { Launch } from '@/features/shell/components/Launch';
import { Routes } from '@/features/shell/components/Routes';
import { Toasts } from '@/features/shell/components/Toasts';
import { SyncUpkeep } from '@/features/sync/components/SyncUpkeep';
import * as adapters from '@/infrastructure/openServices';

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <Launch adapters={adapters}>
        <CardSheetHost>
          <Routes />
        </CardSheetHost>
        <CardUpkeep />
        <SessionUpkeep />
        <PurchaseUpkeep />
        <SyncUpkeep />
        <Toasts />
      </Launch>
    </GestureHandlerRootView>
  );
}
