import { useTranslation } from 'react-i18next';
import { Badge, useIsWide, useRoom } from '../design-system';
import { AddDataButtons, OpenButton } from './card-actions';
import { useMoment } from './use-moment';

/** On a shorter screen, or with larger text, three pinned buttons would crowd out the figures. */
const PIN_ALL_FROM = 780;

function CardReadBadge({ readAt }) {
    const { t } = useTranslation();
    const moment = useMoment();
    if (!readAt) return null;

    return (
        <Badge icon="clock">
            {t('home.cardRead', { time: moment(readAt) })}
        </Badge>
    );
}

/** Where a driver's buttons go: in the header's `action`, the pinned `footer`, or `below` the figures. */
export function useDriverFrame({ data: timeline, error }) {
    const isWide = useIsWide();
    const { height } = useRoom();
    // A card can be read with no server, and its figures show at once.
    if (error && !timeline) return { footer: <AddDataButtons /> };
    if (!timeline?.recordedUntil) return {};

    const badge = <CardReadBadge readAt={timeline.lastCardDownload} />;
    if (isWide) {
        return {
            action: (
                <>
                    {badge}
                    <OpenButton
                        screen="ReadCard"
                        size="sm"
                        variant="secondary"
                    />
                    <OpenButton screen="Upload" size="sm" variant="secondary" />
                    <OpenButton screen="Roadside" size="sm" />
                </>
            ),
        };
    }

    const pinsAll = height >= PIN_ALL_FROM;
    return {
        action: badge,
        below: !pinsAll && <AddDataButtons />,
        footer: (
            <>
                <OpenButton screen="Roadside" size="lg" />
                {pinsAll && <AddDataButtons />}
            </>
        ),
    };
}
