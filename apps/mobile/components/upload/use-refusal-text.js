import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../lib/api';
import { useFormat } from '../design-system';
import { describeZipLimits } from './limits';

/** Words for why a file was refused, by this device or by the server. */
export function useRefusalText() {
    const { t } = useTranslation();
    const limits = describeZipLimits(useFormat());

    return (code) =>
        t(`files.upload.problems.${code}`, {
            ...limits,
            defaultValue: errorMessage({ code }, t),
        });
}
