import assert from 'node:assert/strict';
import { test } from 'node:test';
import errors from '../../locales/en/errors.js';
import { ERROR_CODES, WARNING_CODES } from '../index.js';
import { SIGNATURE_CAUSES } from '../verify/index.js';

test('every refusal, warning and cause has a text', () => {
    assert.deepEqual(
        ERROR_CODES.filter((code) => !errors[code]),
        [],
    );
    assert.deepEqual(Object.keys(errors.warnings), WARNING_CODES);
    assert.deepEqual(Object.keys(errors.signatureCauses), SIGNATURE_CAUSES);
});
