/** The unit says no, and nothing is harmed. */
export class Refusal extends Error {}

/** The host broke a rule that has crashed real units. */
export class Crash extends Error {}

export function refuseUnless(ok: unknown, reason: string): asserts ok {
  if (!ok) {
    throw new Refusal(reason);
  }
}

export function crashUnless(ok: unknown, reason: string): asserts ok {
  if (!ok) {
    throw new Crash(reason);
  }
}
