import {
    RECOMPUTE_JOB,
    recomputeDrivers,
} from '../services/analysis/recompute.js';

export default { name: RECOMPUTE_JOB, run: recomputeDrivers };
