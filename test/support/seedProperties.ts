import fc from 'fast-check';

// A fixed seed keeps every run the same. Set PROPERTY_SEED to try others.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 133) });
