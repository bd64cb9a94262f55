/** Returns how many characters of text are among characters. */
export function countCharacters(text: string, characters: string): number {
  let count = 0;
  for (const character of characters) {
    const code = character.charCodeAt(0);
    for (let index = text.indexOf(character); index >= 0 && index < text.length; index += 1) {
      if (text.charCodeAt(index) === code) count += 1;
    }
  }
  return count;
}
