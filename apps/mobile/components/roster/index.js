export { ActionMenu } from './action-menu';
export { changedFields } from './changed-fields';
export {
    DEADLINE_ICONS,
    DeadlineTile,
    DueBadge,
    dueFacts,
    dueText,
    expiryDeadline,
} from './deadline';
export { DownloadSheet } from './download-sheet';
export { RetireSheet } from './retire-sheet';
export { RetiredBanner } from './retired-banner';
export { Roster } from './roster';
export { StatusTile } from './status-tile';
export { swapSheet } from './swap-sheet';
