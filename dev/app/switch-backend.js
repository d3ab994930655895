import { http } from '@tachomira/mobile/lib/api/client.js';
import { endSession } from '@tachomira/mobile/lib/session/index.js';
import { onlineManager } from '@tanstack/react-query';
import { createFakeBackend, NETWORKS } from '../fake-backend/index.js';
import { useDevSettings } from './settings.js';

export const BACKENDS = {
    real: { label: 'The real server', answer: (request) => fetch(request) },
    fake: {
        label: 'In memory (signs you out; register anew)',
        answer: createFakeBackend(),
    },
};

function send(request) {
    const { backend, network } = useDevSettings.getState();

    return NETWORKS[network].carry(request, BACKENDS[backend].answer);
}

/** Once the panel changes the backend or the network, the app's requests pass through here. */
export const followBackendSettings = () =>
    useDevSettings.subscribe(({ backend, network }, before) => {
        if (backend !== before.backend) {
            endSession();
        }
        if (backend !== before.backend || network !== before.network) {
            http.defaults.adapter = 'fetch';
            http.defaults.env = { ...http.defaults.env, fetch: send };
            onlineManager.setOnline(network !== 'offline');
        }
    });
