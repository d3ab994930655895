import { useMembership } from '../../lib/session';
import { useFormat } from '../design-system';

/** A file's dates are those of the company's time zone, like its deadlines. */
export const useCompanyFormat = () =>
    useFormat(useMembership().company?.timeZone);
