/** The labels under which exports store a place's own properties, and imports find them again. */
export const EXPORT_LABELS = {
  name: 'Name',
  latitude: 'Latitude',
  longitude: 'Longitude',
  address: 'Address',
  notes: 'Notes',
  rating: 'Rating',
  list: 'Theme',
  savedAt: 'Created',
  exportedId: 'Pinfolio ID',
};
