import { I18nextProvider } from 'react-i18next';
import { DesignProvider } from '../components/design-system';
import { ErrorBoundary } from '../components/navigation/error-boundary';
import { ApiProvider } from '../lib/api';
import { CardReaderContext } from '../lib/card-reader/context';
import { i18n } from '../lib/i18n';

export function Providers({ cardReader, children }) {
    return (
        <I18nextProvider i18n={i18n}>
            <DesignProvider>
                <ApiProvider>
                    <CardReaderContext value={cardReader}>
                        <ErrorBoundary>{children}</ErrorBoundary>
                    </CardReaderContext>
                </ApiProvider>
            </DesignProvider>
        </I18nextProvider>
    );
}
