/** True for the files whose path holds one of the command's arguments; with no argument, for every file. */
export function isSelected(file: string): boolean {
  const parts = process.argv.slice(2);
  return parts.length === 0 || parts.some((part) => file.includes(part));
}
