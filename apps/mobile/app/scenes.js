// A phone's navigators set covered screens aside by themselves.
export const sceneLayout = undefined;

export const STACK_PRESENTATION = 'card';
