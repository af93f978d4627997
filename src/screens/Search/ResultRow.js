import { memo } from 'react';

import { PlaceRow } from '../../components/places/PlaceRow';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { createExcerpt } from '../../domain/search/createExcerpt';

function ResultRowView({ place, fields, query, ...rowProps }) {
  return (
    <ContentColumn>
      <PlaceRow place={place} excerpt={createExcerpt(place, fields, query)} {...rowProps} />
    </ContentColumn>
  );
}

/** Creates its excerpt itself, so that only the mounted rows pay for one. */
export const ResultRow = memo(ResultRowView);
