@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
    html {
        color-scheme: light dark;
        background-color: rgb(var(--color-page));
    }

    /* Browsers only: where the keyboard is. */
    body :focus-visible {
        outline: 2px solid rgb(var(--color-brand));
        outline-offset: 2px;
    }
}
