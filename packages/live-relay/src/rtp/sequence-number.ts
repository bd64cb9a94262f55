/** Returns the integer nearest to reference whose low 16 bits equal sequenceNumber. */
export function unwrapSequenceNumber(sequenceNumber: number, reference = sequenceNumber): number {
  return reference + (((sequenceNumber - reference) << 16) >> 16);
}

export function wrapSequenceNumber(sequenceNumber: number): number {
  return sequenceNumber & 0xffff;
}
