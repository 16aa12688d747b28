import { EFFECT_DEFINITIONS, type EffectParameter } from './effectDefinitions';

export type EffectKind = keyof typeof EFFECT_DEFINITIONS;

/** Each value is in its parameter's `unit`. */
export type EffectValues<Kind extends EffectKind> = Record<
  keyof (typeof EFFECT_DEFINITIONS)[Kind]['parameters'],
  number
>;

export type EffectOperation<Kind extends EffectKind = EffectKind> = {
  [Each in Kind]: { kind: Each; values: EffectValues<Each> };
}[Kind];

/** A parameter with its current value, for a generated form. */
interface EffectField extends EffectParameter {
  name: string;
  value: number;
}

export const EFFECT_KINDS = Object.keys(EFFECT_DEFINITIONS) as EffectKind[];

function listParameters(kind: EffectKind): [string, EffectParameter][] {
  return Object.entries(EFFECT_DEFINITIONS[kind].parameters);
}

/** Parameters that `overrides` omits get their default values. */
export function createEffect<Kind extends EffectKind>(
  kind: Kind,
  overrides: Partial<EffectValues<Kind>> = {},
): EffectOperation {
  const defaults = Object.fromEntries(
    listParameters(kind).map(([name, { defaultValue }]) => [
      name,
      defaultValue,
    ]),
  );
  return { kind, values: { ...defaults, ...overrides } } as EffectOperation;
}

export function listEffectFields(effect: EffectOperation): EffectField[] {
  const values: Record<string, number> = effect.values;
  return listParameters(effect.kind).map(([name, parameter]) => ({
    ...parameter,
    name,
    value: values[name],
  }));
}

/** Returns a copy of `effect`. `name` is that of one of its `EffectField`s. */
export function setEffectValue(
  effect: EffectOperation,
  name: string,
  value: number,
): EffectOperation {
  return createEffect(effect.kind, { ...effect.values, [name]: value });
}
