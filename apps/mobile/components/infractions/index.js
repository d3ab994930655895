export { InfractionRow } from './infraction-row';
export { InfractionSheet } from './infraction-sheet';
export { Remark } from './remark';
export { RemarkButtons } from './remark-buttons';
export { ReviewBar } from './review-bar';
export { SeverityBadge } from './severity-badge';
export { useRemarkForm } from './use-remark-form';
