import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { CopyValue, QueryState, Text } from '../design-system';
import { Part } from './part';

const BLANKS = { secret: 'SECRET', file: 'FILE.ddd' };

/** Double quotes work in Unix shells and in Windows' command prompt alike. */
const curlLine = (url, secret = BLANKS.secret) =>
    `curl --fail-with-body -H "Authorization: Bearer ${secret}" -F "file=@${BLANKS.file}" ${url}`;

function SftpDetails({ sftp, username }) {
    const { t } = useTranslation();
    const values = sftp
        ? {
              host: sftp.host,
              port: String(sftp.port),
              username,
              fingerprint: sftp.fingerprint,
          }
        : {};

    return (
        <Part title={t('remote.sftp.title')}>
            <Text tone="muted">
                {t(sftp ? 'remote.sftp.text' : 'remote.sftp.off')}
            </Text>
            {Object.entries(values).map(([name, value]) => (
                <CopyValue
                    key={name}
                    label={t(`remote.sftp.${name}`)}
                    value={value}
                />
            ))}
        </Part>
    );
}

function HttpsDetails({ url, secret }) {
    const { t } = useTranslation();

    return (
        <Part title={t('remote.https.title')}>
            <Text tone="muted">
                {t(
                    secret
                        ? 'remote.https.text'
                        : 'remote.https.textWithoutSecret',
                    BLANKS,
                )}
            </Text>
            <CopyValue
                label={t('remote.https.command')}
                value={curlLine(url, secret)}
            />
        </Part>
    );
}

/** What to paste into a portal or a script. Only a new source has its `secret`. */
export function ConnectionDetails({ source }) {
    const addresses = useApiQuery(routes.getRemoteAddresses);

    return (
        <QueryState query={addresses}>
            {({ sftp, uploadUrl }) => (
                <>
                    <SftpDetails sftp={sftp} username={source.username} />
                    <HttpsDetails url={uploadUrl} secret={source.secret} />
                </>
            )}
        </QueryState>
    );
}
