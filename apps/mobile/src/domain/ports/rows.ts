/** What every table of rows with ids can do. */
export interface Rows<Row extends { id: string }> {
  get(id: string): Promise<Row | null>;
  insert(...rows: Row[]): Promise<void>;
  update(id: string, changes: Partial<Row>): Promise<void>;
  remove(id: string): Promise<void>;
}
