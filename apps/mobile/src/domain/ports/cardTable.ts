import type { Card } from '../cards/card';
import type { Rows } from './rows';
import type { StudyQueries } from './studyQueries';

export type CardTable = Rows<Card> & StudyQueries;
