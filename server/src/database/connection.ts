import Sqlite from 'better-sqlite3';

/** A better-sqlite3 connection that caches prepared statements. Parameters are named: `@name`. */
export class Connection {
  readonly sqlite: Sqlite.Database;
  private readonly statements = new Map<string, Sqlite.Statement>();

  constructor(databasePath: string) {
    this.sqlite = new Sqlite(databasePath);
    this.sqlite.pragma('journal_mode = WAL');
    // NORMAL, the library's default under WAL, can lose a commit on power loss.
    this.sqlite.pragma('synchronous = FULL');
    this.sqlite.pragma('foreign_keys = ON');
    this.sqlite.pragma('temp_store = MEMORY');
  }

  findRow<Row>(sql: string, params: object = {}): Row | undefined {
    return this.prepareStatement(sql).get(params) as Row | undefined;
  }

  /** For statements that always return a row, such as an aggregate or `INSERT … RETURNING`. */
  getRow<Row>(sql: string, params: object = {}): Row {
    const row = this.findRow<Row>(sql, params);
    if (row === undefined) {
      throw new Error(`Expected a row from: ${sql}`);
    }
    return row;
  }

  getRows<Row>(sql: string, params: object = {}): Row[] {
    return this.prepareStatement(sql).all(params) as Row[];
  }

  /** Returns the number of changed rows. */
  runStatement(sql: string, params: object = {}): number {
    return this.prepareStatement(sql).run(params).changes;
  }

  /** Returns the new row's integer id. */
  insertRow(sql: string, params: object): number {
    return Number(this.prepareStatement(sql).run(params).lastInsertRowid);
  }

  private prepareStatement(sql: string): Sqlite.Statement {
    let statement = this.statements.get(sql);
    if (!statement) {
      statement = this.sqlite.prepare(sql);
      this.statements.set(sql, statement);
    }
    return statement;
  }
}
