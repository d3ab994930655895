export default {
    name: 'Your name',
    email: 'E-mail',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{length}} characters.',
    pitch: {
        title: 'Your tachograph, in plain words',
        timeLeft: 'See how long you can still drive',
        infractions: 'Find infractions before an officer does',
        deadlines: 'Keep track of downloads and calibrations',
    },
    signIn: {
        title: 'Sign in',
        message:
            'Driving time, infractions and deadlines, straight from the tachograph.',
        submit: 'Sign in',
        forgot: 'Forgot your password?',
        newHere: 'New to Tachomira?',
        expired: 'Your session has ended. Sign in again to carry on.',
    },
    register: {
        title: 'Create an account',
        message: 'For drivers and fleet managers alike.',
        submit: 'Create account',
    },
    reset: {
        title: 'Reset your password',
        message: 'We will e-mail you a code, so that you can choose a new one.',
        send: 'Send code',
        sentTitle: 'Check your e-mail',
        sent: 'If {{email}} has an account, a code is on its way. It works for 30 minutes.',
        code: 'Code',
        submit: 'Save and sign in',
        sendAgain: 'Send a new code',
        sentAgain: 'A new code is on its way',
    },
    onboarding: {
        title: 'How will you use Tachomira?',
        message: 'You can join or create other companies later, in Settings.',
        lostCompany:
            'You no longer belong to {{company}}. Its manager can invite you again.',
        signedInAs: 'Signed in as {{email}}',
    },
    solo: {
        title: 'Continue solo',
        summary: 'I drive, and look after my own card.',
    },
    join: {
        title: 'Join with an invite code',
        summary: 'My company already uses Tachomira.',
        code: 'Invite code',
        hint: 'Ask your manager for it. It has {{length}} characters.',
        submit: 'Join company',
        done: 'You have joined {{company}}',
    },
    create: {
        title: 'Create a company',
        summary: 'I manage drivers and vehicles.',
        zoneHint: 'Time zone: {{zone}}. You can change it in Settings.',
        submit: 'Create company',
    },
};
