export { DayAxis } from './axis';
export { DayRow } from './day-row';
export { withMargin } from './geometry';
export { Hatch } from './hatch';
export { TimelineLegend } from './legend';
export { PeriodRow } from './period-row';
export { Timeline } from './timeline';
