import deburr from 'lodash/deburr';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from './choice-rows';
import { Field, PickerButton } from './field';
import { useFormField } from './form-field';
import { ListRow } from './list-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';

const SEARCH_FROM = 12;
const MOST_SHOWN = 60;

const fold = (text) => deburr(text.normalize('NFD')).toLowerCase();

const labelOf = (options, value) =>
    options.find((option) => option.value === value)?.label;

function SearchableOptions({ options, ...list }) {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const matches = options.filter(({ label, description = '' }) =>
        fold(`${label} ${description}`).includes(fold(search.trim())),
    );

    return (
        <>
            <SearchField
                onChangeText={setSearch}
                placeholder={t('common.search')}
                value={search}
            />
            <OptionList {...list} options={matches.slice(0, MOST_SHOWN)} />
            {matches.length === 0 && (
                <Text tone="muted">{t('common.noMatches')}</Text>
            )}
            {matches.length > MOST_SHOWN && (
                <Text variant="caption">{t('common.searchForMore')}</Text>
            )}
        </>
    );
}

export function OptionSheet({
    open,
    onClose,
    title,
    options,
    value,
    onChange,
}) {
    const Options =
        options.length < SEARCH_FROM ? OptionList : SearchableOptions;

    function choose(chosen) {
        onClose();
        onChange(chosen);
    }

    return (
        <Sheet onClose={onClose} open={open} title={title}>
            <Options
                label={title}
                onChange={choose}
                options={options}
                value={value}
            />
        </Sheet>
    );
}

export function SelectField(props) {
    const {
        label,
        hint,
        error,
        placeholder,
        className,
        autoFocus,
        options,
        value,
        onChange,
    } = useFormField(props);
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <Field className={className} error={error} hint={hint} label={label}>
            <PickerButton
                autoFocus={autoFocus}
                error={error}
                icon="chevron-down"
                label={label}
                onPress={() => setIsOpen(true)}
                placeholder={placeholder ?? t('common.choose')}
                text={labelOf(options, value)}
            />
            <OptionSheet
                onChange={onChange}
                onClose={() => setIsOpen(false)}
                open={isOpen}
                options={options}
                title={label}
                value={value}
            />
        </Field>
    );
}

export function SelectRow({ icon, title, options, value, onChange }) {
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <ListRow
                icon={icon}
                onPress={() => setIsOpen(true)}
                subtitle={labelOf(options, value)}
                title={title}
            />
            <OptionSheet
                onChange={onChange}
                onClose={() => setIsOpen(false)}
                open={isOpen}
                options={options}
                title={title}
                value={value}
            />
        </>
    );
}
