export interface Tab {
  events: { column: number }[];
}

export function parseTab(text: string): Tab {
  const events = text.split(/\n\s*\n/).flatMap((block) => {
    const columns = block
      .split('\n')
      .filter((line) => line.includes('--'))
      .flatMap((line) => [...line.matchAll(/\d+/g)].map((match) => match.index));
    return [...new Set(columns)].sort((left, right) => left - right).map((column) => ({ column }));
  });
  return { events };
}
