import { configureGlobal } from 'fast-check';

// A fixed seed, so that a failing property fails on every machine.
configureGlobal({ seed: 56 });
