export default {
    title: 'Remote sources',
    summary: 'Files that arrive by themselves',
    note: 'Files from a source are matched and analysed like any other. A source that sends nothing for a week shows on Home.',
    empty: {
        title: 'No remote sources yet',
        text: 'If a telematics box downloads your vehicles and cards, its portal can forward the files here. Add a source to get a login for it.',
    },
    add: 'Add source',
    name: 'Name',
    nameHint: 'The portal or script that will send the files',
    rename: 'Rename',
    state: {
        receiving: 'Receiving',
        waiting: 'Waiting',
        silent: 'Silent',
        failing: 'Failing',
    },
    lastDelivery: 'Last delivery {{time}}',
    noDelivery: 'Nothing delivered yet',
    silentAdvice:
        'Nothing has arrived for a week. Check in the portal that forwarding is on and that its details match these.',
    failures: {
        title: 'Recent failures',
        count_one: '{{count}} recent failure',
        count_other: '{{count}} recent failures',
        when_one: '{{time}}',
        when_other: '{{count}} times, last on {{time}}',
        otherFile:
            'This is not a tachograph file. Set the portal to forward only card and vehicle downloads, unzipped.',
    },
    created: {
        title: 'Copy the secret now',
        text: 'It is not shown again. Whoever has it can send files to your company as {{name}}, and do nothing else.',
        done: 'I have saved the secret',
    },
    secret: 'Secret',
    sftp: {
        title: 'For a portal: SFTP',
        text: 'Paste these into its file forwarding settings. The password is the secret. No folder is needed.',
        host: 'Address',
        port: 'Port',
        username: 'User name',
        fingerprint: 'Host key fingerprint',
        off: 'SFTP is off on this server. Whoever runs the server can turn it on with the setting SFTP_PORT.',
    },
    https: {
        title: 'For a script: HTTPS',
        text: 'Put your file in place of {{file}}.',
        textWithoutSecret:
            'Put the secret in place of {{secret}}, and your file in place of {{file}}.',
        command: 'Command',
    },
    lostSecret: 'If the secret is lost, revoke this source and add a new one.',
    revoke: {
        action: 'Revoke',
        question: 'Revoke {{name}}?',
        message:
            'Its secret stops working at once, and cannot be brought back. The files that it delivered stay.',
        confirm: 'Revoke source',
    },
};
