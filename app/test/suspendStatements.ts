/** Statements that match `pattern` wait until the returned function is called. */
export function suspendStatements(connection, pattern) {
  const { executeStatement } = connection;
  let resumeStatements;
  const resumed = new Promise((resolve) => (resumeStatements = resolve));
  connection.executeStatement = async (statement, parameters) => {
    if (pattern.test(statement)) {
      await resumed;
    }
    return executeStatement(statement, parameters);
  };
  return resumeStatements;
}
