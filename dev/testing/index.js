export { addressOf, createClient } from './api-client.js';
export { createTestDatabase } from './database.js';
export { signUp, signUpDriver, signUpManager } from './people.js';
export { addRemoteSource } from './remote-source.js';
export { startTestServer } from './test-server.js';
