import accounts from './accounts.js';
import analysis from './analysis.js';
import companies from './companies.js';
import deadlines from './deadlines.js';
import drivers from './drivers.js';
import events from './events.js';
import exports from './exports.js';
import files from './files.js';
import fleet from './fleet.js';
import infractions from './infractions.js';
import members from './members.js';
import remote from './remote.js';
import statements from './statements.js';
import system from './system.js';
import vehicleAnalysis from './vehicle-analysis.js';
import vehicles from './vehicles.js';

/** Each is `{ route, policy, handler(context, request, reply), options? }`. */
export const endpoints = [
    ...accounts,
    ...analysis,
    ...companies,
    ...deadlines,
    ...drivers,
    ...events,
    ...exports,
    ...files,
    ...fleet,
    ...infractions,
    ...members,
    ...remote,
    ...statements,
    ...system,
    ...vehicleAnalysis,
    ...vehicles,
];
