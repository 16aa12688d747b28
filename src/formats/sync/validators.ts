import { isJsonObject } from '../jsonObject';

export type Validator = (value: unknown) => boolean;

export const isString: Validator = value => typeof value === 'string';
export const isBoolean: Validator = value => typeof value === 'boolean';
export const isNumber: Validator = Number.isFinite;

export function matchPattern(pattern: RegExp): Validator {
  return value => typeof value === 'string' && pattern.test(value);
}

export function matchInteger(min: number, max: number): Validator {
  return value =>
    typeof value === 'number' &&
    Number.isInteger(value) &&
    value >= min &&
    value <= max;
}

export function matchOneOf(allowedValues: readonly unknown[]): Validator {
  return value => allowedValues.includes(value);
}

export function allowNull(isValid: Validator): Validator {
  return value => value === null || isValid(value);
}

export function allowUndefined(isValid: Validator): Validator {
  return value => value === undefined || isValid(value);
}

export function matchAll(...validators: Validator[]): Validator {
  return value => validators.every(isValid => isValid(value));
}

export function matchArray(
  isElement: Validator,
  minLength: number = 0,
  maxLength: number = Infinity,
): Validator {
  return value =>
    Array.isArray(value) &&
    value.length >= minLength &&
    value.length <= maxLength &&
    value.every(isElement);
}

/** Keys that `fields` does not name are allowed. */
export function matchObject(fields: Record<string, Validator>): Validator {
  const entries = Object.entries(fields);
  return value =>
    isJsonObject(value) &&
    entries.every(([key, isValid]) => isValid(value[key]));
}

export function matchDictionary(
  isKey: Validator,
  isValue: Validator,
): Validator {
  return value =>
    isJsonObject(value) &&
    Object.keys(value).every(isKey) &&
    Object.values(value).every(isValue);
}

export const isCount = matchInteger(0, Number.MAX_SAFE_INTEGER);
export const isContentId = matchPattern(/^[0-9a-f]{64}$/);

/** Accepts only what `Date.toISOString` produces. */
export const isIsoTime: Validator = value =>
  typeof value === 'string' && new Date(value).toJSON() === value;
