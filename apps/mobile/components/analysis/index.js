export { AnalysisFrame } from './analysis-frame';
export { AnalysisRow, UnverifiedMark } from './analysis-row';
export { AnalysisView } from './analysis-view';
export { DaySheet } from './day-sheet';
export { EmptyRange } from './empty-tab';
export { Note, NoteFields } from './notes';
export { TabbedList, chooseTab } from './tabbed-list';
export { useView } from './use-view';
