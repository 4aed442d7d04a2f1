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

// The same, apart for each value of the first argument.
export function memoEach(compute) {
  const memos = new Map();
  return (key, ...rest) => (memos.get(key) ?? memos.set(key, memoLast(compute)).get(key))(key, ...rest);
}
