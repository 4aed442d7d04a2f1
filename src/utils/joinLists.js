const PIECES_A_CALL = 2000;

// Like `flat`, but several times faster on long lists. One call can take only so many arguments.
export function joinLists(pieces) {
  let list = [];
  for (let start = 0; start < pieces.length; start += PIECES_A_CALL)
    list = list.concat(...pieces.slice(start, start + PIECES_A_CALL));
  return list;
}
