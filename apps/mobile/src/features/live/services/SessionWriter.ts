import type { Card } from '@/domain/cards/card';
import type { Services } from '@/domain/ports/services';
import type { Segment, Session } from '@/domain/sessions/session';
import { type ReturnWatch, watchReturns } from '@/features/returns/services/returnWatch';
import { closeSession } from '@/features/sessions/services/closeSession';

interface WriterEvents {
  onGold(segment: Segment, returned: Card[]): void;
  onFailure(): void;
}

/** Stores a Session as it goes. What a write fails to store is kept, and goes with the next one. */
export class SessionWriter {
  private readonly returnWatch: ReturnWatch;
  private readonly unsaved = new Map<string, Segment>();
  private isStored = false;
  /** A write that is still in the store's queue, and will take all that is unsaved by its turn. */
  private queued?: Promise<boolean>;

  constructor(
    private readonly services: Services,
    private session: Session,
    private readonly events: WriterEvents,
  ) {
    this.returnWatch = watchReturns(services, session);
  }

  get startedAt(): number {
    return this.session.startedAt;
  }

  /** Stored with the next write. */
  note(changes: Partial<Pick<Session, 'billedSeconds' | 'langs'>>): void {
    this.session = { ...this.session, ...changes };
  }

  /** For a new final line, and again for its final translation. */
  saveLine(line: Segment): void {
    this.unsaved.set(line.id, line);
    void this.save();
  }

  /** Says whether everything so far is stored. */
  save(): Promise<boolean> {
    if (this.queued) return this.queued;
    const write = this.attempt(() => this.writeUnsaved()).finally(() => {
      // A transaction that could not begin never had its turn.
      if (this.queued === write) this.queued = undefined;
    });
    return (this.queued = write);
  }

  close(): Promise<boolean> {
    const { store, now } = this.services;
    return this.attempt(async () => {
      await this.writeUnsaved();
      await store.write((tables) => closeSession(tables, this.session, now()));
    });
  }

  private attempt(work: () => Promise<void>): Promise<boolean> {
    return work().then(
      () => true,
      () => {
        this.events.onFailure();
        return false;
      },
    );
  }

  /** Joins the store's queue at once, so that a tap on a line's bookmark finds the line stored. */
  private async writeUnsaved(): Promise<void> {
    let lines: Segment[] = [];
    const inserted = await this.services.store.write(async (tables) => {
      this.queued = undefined;
      const { session } = this;
      const { billedSeconds, langs } = session;
      lines = [...this.unsaved.values()];
      if (!(await tables.sessions.get(session.id))) {
        // What arrives after the user has deleted the Session must not bring it back.
        if (this.isStored) return [];
        await tables.sessions.insert(session);
      }
      await tables.sessions.update(session.id, { billedSeconds, langs });
      const results = [];
      for (const line of lines) {
        const { id, translation, translationBy } = line;
        if (!(await tables.segments.get(id))) {
          results.push(await this.returnWatch.insertLine(tables, line));
        } else await tables.segments.update(id, { translation, translationBy });
      }
      return results;
    });
    this.isStored = true;
    for (const line of lines) if (this.unsaved.get(line.id) === line) this.unsaved.delete(line.id);
    for (const { segment, returned } of inserted) {
      if (segment.gold.length > 0) this.events.onGold(segment, returned);
    }
  }
}
