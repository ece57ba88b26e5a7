import { useWindowDimensions } from 'react-native';

/** Just under the smallest phone's width. */
const ROOMY_WIDTH = 300;

/** Large text, or a zoomed page, leaves room for few words in a row, so ornaments give way. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
