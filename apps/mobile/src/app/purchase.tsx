export { PurchaseScreen as default } from '@/features/purchase/screens/PurchaseScreen';
