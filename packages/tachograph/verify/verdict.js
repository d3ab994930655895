/** Each cause with its verdict, the gravest first. */
const VERDICTS = {
    bad_signature: 'invalid',
    bad_certificate: 'invalid',
    broken_block: 'invalid',
    unreadable: 'unverifiable',
    too_many_blocks: 'unverifiable',
    missing_signatures: 'unverifiable',
    missing_blocks: 'unverifiable',
    missing_certificates: 'unverifiable',
    unknown_root: 'unverifiable',
};

export const SIGNATURE_CAUSES = Object.keys(VERDICTS);

/** The verdict for the gravest of the causes found. With none, it is 'valid'. */
export function toVerdict(causes, failedBlocks = []) {
    const found = failedBlocks.length > 0 ? ['bad_signature'] : causes;
    const cause = SIGNATURE_CAUSES.find((each) => found.includes(each)) ?? null;
    return { signature: VERDICTS[cause] ?? 'valid', cause, failedBlocks };
}
