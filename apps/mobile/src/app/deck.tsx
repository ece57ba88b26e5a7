export { DeckScreen as default } from '@/features/deck/screens/DeckScreen';
