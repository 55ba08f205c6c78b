import { configure } from 'arktype/config';

// Must run before `arktype` is imported. Hermes has no JIT, so validators compiled from source text gain nothing.
configure({ jitless: true });
