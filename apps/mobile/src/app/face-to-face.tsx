export { FaceToFaceScreen as default } from '@/features/live/screens/FaceToFaceScreen';
