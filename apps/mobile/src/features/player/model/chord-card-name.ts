/** The start of an alteration, an added or suspended note, or the bass note, after the root. */
const COMPONENT_START_PATTERN = /(?<=..)(?=[♯♭]\d|add|sus|\/)/g;
const MAX_UNBROKEN_LENGTH = 7;

/** Adds zero-width spaces to a long chord name, so that it wraps between its components. */
export function insertLineBreakOpportunities(name: string): string {
  return name.length > MAX_UNBROKEN_LENGTH ? name.replace(COMPONENT_START_PATTERN, '\u200b') : name;
}
