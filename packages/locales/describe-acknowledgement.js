/** Who acknowledged a statement, how and when. */
export const describeAcknowledgement = (statement, { t, format }) =>
    t(statement.onPaper ? 'statements.signedBy' : 'statements.acknowledgedBy', {
        name: statement.acknowledgerName,
        time: format.dateTime(statement.acknowledgedAt),
    });
