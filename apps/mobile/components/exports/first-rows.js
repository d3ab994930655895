import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Rows, Sheet, ShowMore, Text } from '../design-system';

const FIRST_ROWS = 3;

/** The first rows of a `list` in a StepCard, and all `total` of them in a sheet. */
export function FirstRows({ list, total, renderRow, title, advice }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    if (total === 0) return null;

    return (
        <>
            <Rows>
                {list.items.slice(0, FIRST_ROWS).map(renderRow)}
                {total > FIRST_ROWS && (
                    <ListRow
                        onPress={() => setIsOpen(true)}
                        title={t('exports.showAll', { total })}
                        tone="brand"
                    />
                )}
            </Rows>
            <Sheet onClose={() => setIsOpen(false)} open={isOpen} title={title}>
                <Text variant="caption">{advice}</Text>
                <Rows>{list.items.map(renderRow)}</Rows>
                <ShowMore list={list} />
            </Sheet>
        </>
    );
}
