import { remove as removeDiacritics } from 'diacritics';

import { EXPORT_LABELS } from '../../export/exportLabels';

/** Label keys for each property of a place, best first. */
const KEYS_BY_ROLE = {
  name: 'name title place nom nombre nome naam titel titre titulo titolo nazwa namn navn bezeichnung название 名前 名称 タイトル 이름 label spot venue',
  latitude: 'latitude lat breitengrad breite latitud latitudine breedtegraad широта 緯度 纬度 y',
  longitude:
    'longitude lon lng long langengrad laengengrad lange longitud longitudine lengtegraad долгота 経度 经度 x',
  address:
    'address addr streetaddress formattedaddress adresse adress adres anschrift direccion indirizzo endereco morada адрес 住所 地址 주소 street strasse location',
  notes:
    'notes note notesmarkdown description desc usercomment comment comments notiz notizen beschreibung bemerkung kommentar commentaire remarques remarks notas descripcion descrizione notities opmerkingen memo заметки メモ 备注',
  rating:
    'rating stars star starrating bewertung sterne etoiles valoracion puntuacion estrellas valutazione stelle beoordeling оценка 評価 评分 score',
  list: 'theme themename list listname folder group layer category collection thema liste kategorie categorie categoria tema',
  savedAt: 'created createdat saved savedat added dateadded datesaved timestamp',
  exportedId: 'pinfolioid',
};

const RANKED_ROLE_BY_KEY = new Map(
  Object.entries(KEYS_BY_ROLE).flatMap(([role, keys]) =>
    keys.split(' ').map((key, rank) => [key, { role, rank }]),
  ),
);

/** The parts of an address after the street, in the order in which they are written. */
const LOCALITY_KEYS = [
  /^(?:city|town|stadt|ort|ville|ciudad|cidade|citta|plaats)$/,
  /^(?:state|province)$/,
  /^(?:zip|zipcode|postcode|postalcode|plz|codepostal)$/,
  /^(?:country|land|pays|pais|paese)$/,
];

const QUALIFIERS =
  /^(?:place|location|business|gps|geo|decimal|full|my)|(?:deg|degrees|dd|wgs84)$/g;
const QUALIFIED_RANK_OFFSET = 0.5;
const POSITION_KEY =
  /^(?:gps|geo)?(?:coord(?:inates?|s)?|koordinaten|coordonnees|coordenadas|wkt|lat(?:itude)?(?:lon|lng|long|longitude)|(?:lon|lng|long|longitude)lat(?:itude)?|gps)$/;

/** Reduces "Latitude (°N)", "LATITUDE:" and "latitude" to one key. */
export function getLabelKey(label) {
  return removeDiacritics(label.normalize('NFC'))
    .toLowerCase()
    .replace(/\([^()]*\)|\[[^[\]]*\]|[^\p{L}\p{N}]/gu, '');
}

function findRankedRole(label) {
  const key = getLabelKey(label);
  if (RANKED_ROLE_BY_KEY.has(key)) return RANKED_ROLE_BY_KEY.get(key);
  const match = RANKED_ROLE_BY_KEY.get(key.replace(QUALIFIERS, ''));
  return match && { role: match.role, rank: match.rank + QUALIFIED_RANK_OFFSET };
}

/** Whether the column holds both coordinates in one cell. */
export function isPositionLabel(label) {
  return POSITION_KEY.test(getLabelKey(label));
}

/** Returns the index of the town's column and those of the parts after it, or none without a town. */
export function findLocalityIndexes(labels) {
  const keys = labels.map(getLabelKey);
  const indexes = LOCALITY_KEYS.map((pattern) => keys.findIndex((key) => pattern.test(key)));
  return indexes[0] < 0 ? [] : indexes.filter((index) => index >= 0);
}

/** Returns the role of a column, 'position' for a coordinate pair, or undefined. */
export function findRole(label) {
  return isPositionLabel(label) ? 'position' : findRankedRole(label)?.role;
}

/**
 * Returns the index of the best column for each role that `labels` fill. In a Pinfolio export only
 * Pinfolio's own labels count, since a custom field may be called "Comment" or "Score".
 */
export function assignRoles(labels, isColumnUsable) {
  const isOwnExport = labels.some((label) => findRole(label) === 'exportedId');
  const bestByRole = {};
  labels.forEach((label, index) => {
    const { role, rank } = findRankedRole(label) ?? {};
    if (!role || rank >= bestByRole[role]?.rank) return;
    const isEligible = isOwnExport
      ? getLabelKey(label) === getLabelKey(EXPORT_LABELS[role])
      : isColumnUsable(index, role);
    if (isEligible) bestByRole[role] = { index, rank };
  });

  const indexByRole = Object.fromEntries(
    Object.entries(bestByRole).map(([role, { index }]) => [role, index]),
  );
  // An "X" column without a "Y" column is a tick box, not a longitude.
  if (!bestByRole.latitude || !bestByRole.longitude) {
    delete indexByRole.latitude;
    delete indexByRole.longitude;
  }
  return indexByRole;
}
