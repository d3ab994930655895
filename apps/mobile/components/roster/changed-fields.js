/** Only what the user changed, so that saving never undoes what a file filled in meanwhile. */
export const changedFields = (values, initialValues) =>
    Object.fromEntries(
        Object.entries(values).filter(
            ([name, value]) => (value ?? '') !== initialValues[name],
        ),
    );
