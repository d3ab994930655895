import { readCardBlocks } from '../card/blocks.js';
import { fileName } from '../card/files.js';
import { identifyCard } from '../card/identify-card.js';
import { CARD_TYPES } from '../types/full-card-number.js';
import { followChain } from './chain.js';
import { toVerdict } from './verdict.js';

/** Other cards are refused by name, so only a driver's has to be complete and in its role. */
const isOtherCard = (cardType) => cardType && cardType !== 'driver';

function describeBlock({ id, application }) {
    const file = id.toString(16).padStart(4, '0').toUpperCase();
    const appendix = application === 2 ? '02' : '00';
    return { tag: file + appendix, name: fileName(id) ?? 'other' };
}

function findOmissions({ cardType, files, present, missing }) {
    const causes = [];
    if (present.some(({ name, signed }) => signed && !files[name].signature)) {
        causes.push('missing_signatures');
    }
    // Nothing signs the list of files, so one could be left out unnoticed.
    if (!isOtherCard(cardType) && missing.some(({ signed }) => signed)) {
        causes.push('missing_blocks');
    }
    return causes;
}

/** Each application has a key and certificates of its own. */
function verifyApplication(application, roots) {
    const { isSmart, cardType, blocks, files } = application;
    const own = isSmart ? files.signCertificate : files.cardCertificate;
    const { signer, cause } = followChain(
        {
            isSmart,
            link: files.linkCertificate?.data,
            state: files.stateCertificate?.data,
            equipment: own?.data,
            roles: isOtherCard(cardType) ? CARD_TYPES : ['driver'],
        },
        roots,
    );
    const fails = ({ data, signature }) =>
        signer && signature && !signer.hasSigned(data, signature);
    return {
        causes: [cause, ...findOmissions(application)],
        failed: blocks.filter(fails).map(describeBlock),
    };
}

export function verifyCard(bytes, roots) {
    const { blocks, flaw } = readCardBlocks(bytes);
    if (flaw === 'too_many_records') return toVerdict(['too_many_blocks']);

    const { applications, strangers } = identifyCard(blocks);
    const results = [...applications, ...strangers].map((application) =>
        verifyApplication(application, roots),
    );
    const causes = results.flatMap((result) => result.causes);
    if (flaw === 'cut_short' || strangers.length > 0) {
        causes.push('missing_blocks');
    }
    return toVerdict(
        causes,
        results.flatMap(({ failed }) => failed),
    );
}
