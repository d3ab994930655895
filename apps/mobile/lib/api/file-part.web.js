/** Hands `send` the file as a form part. */
export const withFilePart = ({ name, bytes }, send) =>
    send(new File([bytes], name));
