const STEPS = { ArrowUp: -1, ArrowLeft: -1, ArrowDown: 1, ArrowRight: 1 };

/** For a group's `onKeyDown`. It only moves the focus, since a choice can close a sheet or save. */
export function moveAmongChoices(event) {
    const step = STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();

    const choices = [
        ...event.currentTarget.querySelectorAll('[role=radio], [role=tab]'),
    ];
    choices.at((choices.indexOf(event.target) + step) % choices.length).focus();
}
