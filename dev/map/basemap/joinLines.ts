/** Joins `lines` of node ids that share an endpoint, reversing a line where necessary. */
export function joinLines(lines: number[][]): number[][] {
  const remaining = [...lines];
  const chains: number[][] = [];

  for (let chain = remaining.pop(); chain; chain = remaining.pop()) {
    // Each pass extends the tail of `chain` and reverses it, so two passes extend both ends and keep the direction.
    for (let pass = 0; pass < 2; pass++)
      chain = extendChain(chain, remaining).reverse();
    chains.push(chain);
  }
  return chains;
}

function extendChain(start: number[], remaining: number[][]): number[] {
  let chain = [...start];
  while (chain[0] !== chain.at(-1)) {
    const endId = chain.at(-1);
    const index = remaining.findIndex(
      (line) => line[0] === endId || line.at(-1) === endId,
    );
    if (index < 0) break;
    const [line] = remaining.splice(index, 1);
    chain = chain.concat(
      (line[0] === endId ? line : [...line].reverse()).slice(1),
    );
  }
  return chain;
}
