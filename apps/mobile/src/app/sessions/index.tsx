export { SessionListScreen as default } from '@/features/sessions/screens/SessionListScreen';
