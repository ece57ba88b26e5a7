import type { Card } from '../cards/card';
import type { DeckQueries } from './deckQueries';
import type { Rows } from './rows';
import type { SessionCardQueries } from './sessionTables';
import type { StudyQueries } from './studyQueries';
import type { RecordQueries } from './syncTables';

export type CardTable = Rows<Card> &
  RecordQueries &
  DeckQueries &
  SessionCardQueries &
  StudyQueries;
