import type { Segment, Session } from '../sessions/session';
import type { Rows } from './rows';

export type SessionTable = Rows<Session>;

export type SegmentTable = Rows<Segment>;
