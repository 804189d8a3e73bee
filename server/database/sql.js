class Fragment {
  constructor(strings, parts) {
    this.strings = strings;
    this.parts = parts;
  }

  /** Returns the text, and appends its parameters to `values`. */
  render(values) {
    return this.strings.reduce((text, string, index) => {
      const part = this.parts[index - 1];
      const slot =
        part instanceof Fragment
          ? part.render(values)
          : `$${values.push(part)}`;
      return text + slot + string;
    });
  }
}

/** A piece of SQL to nest in a query. Any other value becomes a parameter. */
export const sql = (strings, ...parts) => new Fragment(strings, parts);

/**
 * An array parameter whose length is hidden from the planner. PostgreSQL then
 * reuses the statement's generic plan instead of replanning on every call.
 * `arrayType` is a fragment, such as sql`uuid[]`.
 */
export const bindArray = (values, arrayType) =>
  sql`(SELECT ${values}::${arrayType})::${arrayType}`;

const statementNames = new Map();

function statementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `shellnod_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Template tags that run SQL on a pool or on one client. */
export function queriesOn(connection) {
  const tag =
    nameOf =>
    async (...template) => {
      const values = [];
      const text = sql(...template).render(values);
      const query = { name: nameOf(text), text, values };
      return (await connection.query(query)).rows;
    };
  const rows = tag(statementName);
  return {
    rows,
    run: rows,
    row: async (...template) => (await rows(...template))[0],
    /** For a query whose best plan depends on its values. */
    unpreparedRows: tag(() => undefined),
  };
}
