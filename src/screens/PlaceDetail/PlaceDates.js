import { Text } from '../../components/primitives/Text';
import { formatRelativeDay } from '../../domain/fieldFormatting';
import { useServices } from '../../store/AppContext';

export function PlaceDates({ place: { createdAt, updatedAt } }) {
  const { clock, locale } = useServices();
  const [addedDay, editedDay] = [createdAt, updatedAt].map((timestamp) =>
    formatRelativeDay(timestamp, clock.now(), locale.languageTag),
  );

  return (
    <Text variant="label" color="textMuted" align="center">
      {addedDay === editedDay ? `Added ${addedDay}` : `Added ${addedDay} · Edited ${editedDay}`}
    </Text>
  );
}
