import type { Card } from '../cards/card';
import type { DeckQueries } from './deckQueries';
import type { Rows } from './rows';
import type { SessionCardQueries } from './sessionTables';
import type { StudyQueries } from './studyQueries';

export type CardTable = Rows<Card> & DeckQueries & SessionCardQueries & StudyQueries;
