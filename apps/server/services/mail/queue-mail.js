/** Queues `{ to, subject, text }`, in the context's transaction if it has one. */
export const queueMail = ({ jobs, database }, mail) =>
    jobs.send('send-mail', mail, { transaction: database });
