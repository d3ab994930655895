export { Badge } from './badge';
export { Banner } from './banner';
export { Button, ButtonRow, IconButton } from './button';
export { Card, Divider, RowCard, Rows } from './card';
export { CardList } from './card-list';
export { CheckRow, OptionList, SwitchRow } from './choice-rows';
export { ConfirmSheet } from './confirm-sheet';
export { CopyValue } from './copy-value';
export { DateField } from './date-field';
export { DeadlineBadge, useDeadlineState } from './deadline-badge';
export { DesignProvider } from './design-provider';
export { useDeviceTimeZone } from './device-time-zone';
export { EmptyState } from './empty-state';
export { FactRow } from './fact-row';
export { SubmitButton } from './form-field';
export { FormSheet } from './form-sheet';
export { Icon } from './icon';
export { InLanguage } from './in-language';
export { inOnePiece, joinFacts, joinLines } from './join';
export { LanguageSwitch } from './language-switch';
export { ListRow } from './list-row';
export { Logo } from './logo';
export { ProgressBar, RingGauge } from './progress';
export { AsOfBanner, QueryState } from './query-state';
export {
    hasLargeText,
    roomFor,
    useHasRoomToPin,
    useIsCramped,
    useIsRoomy,
    useIsWide,
    useRoom,
} from './room';
export { Screen } from './screen';
export { SearchableList } from './searchable-list';
export { SearchField } from './search-field';
export { SegmentedControl } from './segmented-control';
export { OptionSheet, SelectField, SelectRow } from './select';
export { Sheet } from './sheet';
export { ShowMore } from './show-more';
export { Spinner } from './spinner';
export { SplitView } from './split-view';
export { StatRow, StatTile } from './stat-tile';
export { Text } from './text';
export { TextField } from './text-field';
export { TONES, useColors, useIsDark } from './theme';
export { toast } from './toast';
export { Touchable } from './touchable';
export { useFormat } from './use-format';
