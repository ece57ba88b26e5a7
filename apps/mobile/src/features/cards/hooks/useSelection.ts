import type { Span } from '@lts/protocol';
import { create } from 'zustand';

import { afterTap } from '@/domain/cards/selection';
import { selectableWords } from '@/domain/cards/words';
import type { Segment } from '@/domain/sessions/session';

export interface Selection {
  segment: Segment;
  span: Span;
}

/** One span on one line, kept outside the list because that recycles its rows. */
export const useSelection = create<{ selection: Selection | null }>(() => ({ selection: null }));

export function select(segment: Segment, span: Span | null): void {
  useSelection.setState({ selection: span && { segment, span } });
}

export function clearSelection(): void {
  useSelection.setState({ selection: null });
}

export function tapWord(segment: Segment, word: Span): void {
  const { selection } = useSelection.getState();
  const isSameLine = selection?.segment.id === segment.id;
  select(segment, isSameLine ? afterTap(selectableWords(segment), selection.span, word) : word);
}

export function useIsSelecting(): boolean {
  return useSelection(({ selection }) => selection !== null);
}

export function useSelectedSpan(segmentId: string): Span | null {
  return useSelection(({ selection }) =>
    selection?.segment.id === segmentId ? selection.span : null,
  );
}
