export { GoldDaysScreen as default } from '@/features/returns/screens/GoldDaysScreen';
