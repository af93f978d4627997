import { useMemo } from 'react';

import { Section } from '../../components/primitives/Section';
import { getErrorMessage } from '../../domain/errorMessages';
import { ReportGroup } from './ReportGroup';

function groupNamesByMessage(items) {
  const namesByMessage = new Map();
  for (const item of items) {
    const message = getErrorMessage(item);
    if (!namesByMessage.has(message)) namesByMessage.set(message, new Set());
    namesByMessage.get(message).add(item.itemName);
  }
  return [...namesByMessage].map(([message, names]) => ({ message, names: [...names] }));
}

/** Lists a plan's notices, duplicates or skipped items, grouped by their reason. */
export function ReportSection({ title, icon, items }) {
  const groups = useMemo(() => groupNamesByMessage(items), [items]);
  if (groups.length === 0) return null;

  return (
    <Section title={title} titleVariant="label">
      {groups.map(({ message, names }) => (
        <ReportGroup key={message} icon={icon} message={message} names={names} />
      ))}
    </Section>
  );
}
