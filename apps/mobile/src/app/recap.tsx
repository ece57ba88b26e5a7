export { RecapScreen as default } from '@/features/recap/screens/RecapScreen';
