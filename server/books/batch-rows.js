/** The rows that one batch has read by id and has to write. The last write of each row wins. */
export class BatchRows {
  #db;
  #read = new Map();
  #written = new Map();

  constructor(db) {
    this.#db = db;
  }

  /** Reads `[model, id]` pairs, with one query a model. */
  async load(needs, transaction) {
    for (const name of new Set(needs.map(([model]) => model))) {
      const id = needs.filter(([model]) => model === name).map(([, wanted]) => wanted);
      const rows = await this.#db.find(this.#db.models[name], { where: { id }, transaction });
      this.#read.set(name, new Map(rows.map((row) => [row.id, row])));
    }
  }

  find(model, id) {
    const write = this.#written.get(model)?.get(id);
    if (write) return write.isRemoval ? undefined : write.row;
    return this.#read.get(model)?.get(id);
  }

  add(writes) {
    for (const write of writes) {
      if (!this.#written.has(write.model)) this.#written.set(write.model, new Map());
      const { primaryKeyAttributes } = this.#db.models[write.model];
      const key = write.row.id ?? primaryKeyAttributes.map((name) => write.row[name]).join('\n');
      this.#written.get(write.model).set(key, write);
    }
  }

  /** Models are defined parents first, so writing in that order satisfies every reference. */
  async flush(transaction) {
    for (const [name, model] of Object.entries(this.#db.models)) {
      if (!this.#written.has(name)) continue;
      const [saved, removed] = [[], []];
      for (const { row, isRemoval } of this.#written.get(name).values()) {
        (isRemoval ? removed : saved).push(row);
      }
      await this.#db.saveAll(model, saved, transaction);
      await this.#db.removeAll(model, removed, transaction);
    }
  }
}
