import { Text } from '../../components/primitives/Text';
import { formatRelativeDay } from '../../domain/dateFormatting';
import { IMPORTED_UPDATED_AT } from '../../domain/importRules';
import { useServices } from '../../store/AppContext';

export function PlaceDates({ place: { createdAt, updatedAt } }) {
  const { clock, locale } = useServices();
  const [addedDay, editedDay] = [createdAt, updatedAt].map((timestamp) =>
    formatRelativeDay(timestamp, clock.now(), locale.languageTag),
  );

  const isEditedLater =
    updatedAt !== IMPORTED_UPDATED_AT && updatedAt > createdAt && editedDay !== addedDay;

  return (
    <Text variant="label" color="textMuted" align="center">
      {isEditedLater ? `Added ${addedDay} · Edited ${editedDay}` : `Added ${addedDay}`}
    </Text>
  );
}
