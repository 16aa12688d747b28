import type { EffectOperation } from '../processing/effects';
import type { ChainEntry } from './SampleEdit';

export const MAX_CHAIN_LENGTH = 12;

type Chain = readonly ChainEntry[];

export function createChain(effects: readonly EffectOperation[]): Chain {
  return effects.map((effect, id) => ({ id, effect, isEnabled: true }));
}

export function appendEffect(chain: Chain, effect: EffectOperation): Chain {
  const id = Math.max(-1, ...chain.map(entry => entry.id)) + 1;
  return [...chain, { id, effect, isEnabled: true }];
}

export function replaceEntry(chain: Chain, replacement: ChainEntry): Chain {
  return chain.map(entry =>
    entry.id === replacement.id ? replacement : entry,
  );
}

export function moveEntry(
  chain: Chain,
  fromIndex: number,
  toIndex: number,
): Chain {
  const entries = [...chain];
  const [entry] = entries.splice(fromIndex, 1);
  entries.splice(toIndex, 0, entry);
  return entries;
}
