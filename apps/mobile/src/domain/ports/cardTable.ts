import type { Card } from '../cards/card';
import type { Rows } from './rows';

export type CardTable = Rows<Card>;
