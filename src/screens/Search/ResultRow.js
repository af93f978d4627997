import { memo } from 'react';

import { PlaceRow } from '../../components/places/PlaceRow';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { describeMatch } from '../../domain/search/describeMatch';

function ResultRowView({ place, fields, query, ...rowProps }) {
  return (
    <ContentColumn>
      <PlaceRow place={place} {...describeMatch(place, fields, query)} {...rowProps} />
    </ContentColumn>
  );
}

/** Describes its own match, so that only the mounted rows pay for an excerpt. */
export const ResultRow = memo(ResultRowView);
