import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { colors } from '@/theme/colors';

import { useProfile } from '../hooks/useServices';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

/** Onboarding stands in for every route until it is done. */
export function Routes(): ReactElement {
  return useProfile().isOnboarded ? <Stack screenOptions={SCREEN_OPTIONS} /> : <OnboardingScreen />;
}
