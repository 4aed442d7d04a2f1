// Remembers the last result for as long as the arguments stay the same.
export function memoLast(compute) {
  let lastArgs;
  let result;
  return (...args) => {
    if (!lastArgs || args.some((arg, index) => arg !== lastArgs[index])) {
      result = compute(...args);
      lastArgs = args;
    }
    return result;
  };
}
