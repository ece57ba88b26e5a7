export { ShadowingScreen as default } from '@/features/shadowing/screens/ShadowingScreen';
