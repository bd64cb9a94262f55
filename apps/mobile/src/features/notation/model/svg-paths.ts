export function createLinePath(x1: number, y1: number, x2: number, y2: number): string {
  return `M${x1} ${y1}L${x2} ${y2}`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

export function createCrossPath(x: number, y: number, radius: number): string {
  return (
    createLinePath(x - radius, y - radius, x + radius, y + radius) +
    createLinePath(x + radius, y - radius, x - radius, y + radius)
  );
}

export function createRectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}
