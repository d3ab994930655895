/** The address follows the user from Sign-in to the other forms, without passing through the URL. */
export const typedEmail = { current: '' };
