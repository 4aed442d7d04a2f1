export const isText = (value) => typeof value === 'string';
export const isNumber = (value) => Number.isFinite(value);
export const isFlag = (value) => typeof value === 'boolean';
export const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const optional = (check) => (value) => value === undefined || value === null || check(value);
export const oneOf = (choices) => (value) => choices.includes(value);
export const matching = (pattern) => (value) => isText(value) && pattern.test(value);
export const listOf = (check) => (value) => Array.isArray(value) && value.every((item) => check(item));
export const mapOf = (check) => (value) =>
  isObject(value) && Object.values(value).every((item) => check(item));

// Fields that the shape does not name are allowed, so that they survive.
export function shape(fields) {
  const names = Object.keys(fields);
  return (value) => isObject(value) && names.every((name) => fields[name](value[name]));
}

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
