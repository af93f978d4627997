/** The name and the Ionicons glyph of each field type. */
export const FIELD_TYPE_OPTIONS = {
  toggle: { label: 'Toggle', icon: 'toggle-outline' },
  text: { label: 'Text', icon: 'text-outline' },
  number: { label: 'Number', icon: 'calculator-outline' },
  link: { label: 'Link', icon: 'link-outline' },
  date: { label: 'Date', icon: 'calendar-outline' },
};
