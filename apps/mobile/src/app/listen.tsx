export { ListenScreen as default } from '@/features/live/screens/ListenScreen';
