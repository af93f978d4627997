/** Theme names and field labels are equal regardless of case, outer spaces and normalization. */
export function getNameKey(name) {
  return name.trim().normalize('NFC').toLowerCase();
}
