import { formatCount } from '../../domain/counts';
import { hasLocation } from '../../domain/geo';
import { EXPORT_FORMATS } from '../../formats/export/exportFormats';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp, useCollection } from '../../store/AppContext';
import { writeExportFile } from '../../store/exportActions';
import { selectTheme, selectThemePlaces } from '../../store/selectors';
import { BottomSheet } from '../overlays/BottomSheet';
import { ListItem } from '../primitives/ListItem';

const FORMAT_OPTIONS = [
  {
    formatName: 'csv',
    title: 'CSV',
    icon: 'grid-outline',
    caption: 'For Excel, Numbers and Google Sheets.',
  },
  {
    formatName: 'kml',
    title: 'KML',
    icon: 'earth-outline',
    caption: 'For Google My Maps and Organic Maps.',
  },
  {
    formatName: 'gpx',
    title: 'GPX',
    icon: 'navigate-outline',
    caption: 'For OsmAnd and GPS devices.',
  },
  {
    formatName: 'geojson',
    title: 'GeoJSON',
    icon: 'code-slash-outline',
    caption: 'For QGIS, uMap and web maps.',
  },
];
const NO_PLACES = [];

/** Exports the theme `themeId`, or the whole collection if it is null. */
export function ExportSheet({ isOpen, onClose, themeId }) {
  const app = useApp();
  const { runningTaskName, runTask } = useExclusiveTask();
  const themeName = useCollection((collection) => selectTheme(collection, themeId)?.name);
  const places = useCollection((collection) => {
    if (!isOpen) return NO_PLACES;
    return themeId ? selectThemePlaces(collection, themeId) : collection.places;
  });
  const locatedCount = places.filter(hasLocation).length;

  function exportPlaces(formatName) {
    runTask(formatName, async () => {
      const { uri, shareOptions } = await writeExportFile(app, { themeId, formatName });
      // On iOS this sheet would cover the system's share sheet.
      onClose();
      await app.services.sharing.shareFile(uri, shareOptions);
    });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      overline={`${formatCount(places.length, 'place')} · without photos`}
      title={themeId ? `Export ${themeName}` : 'Export everything'}
    >
      {FORMAT_OPTIONS.map(({ formatName, caption, ...itemProps }, index) => {
        const count = EXPORT_FORMATS[formatName].requiresLocation ? locatedCount : places.length;
        const omission = `Leaves out ${formatCount(places.length - count, 'place')} without a location.`;
        return (
          <ListItem
            key={formatName}
            {...itemProps}
            caption={count < places.length ? `${caption} ${omission}` : caption}
            trailingIcon="share-outline"
            hasDivider={index < FORMAT_OPTIONS.length - 1}
            isLoading={runningTaskName === formatName}
            disabled={count === 0}
            onPress={() => exportPlaces(formatName)}
          />
        );
      })}
    </BottomSheet>
  );
}
