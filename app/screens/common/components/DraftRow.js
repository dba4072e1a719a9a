import { useNavigation } from '@react-navigation/native';

import OutboxRowContent from '../../../components/OutboxRowContent.js';
import { useDraftRoute } from '../../../hooks/outbox/useDraftRoute.js';
import DeletableCard from './DeletableCard.js';

/** A draft in the outbox. A tap resumes it. */
export default function DraftRow({ item, onDelete }) {
  const navigation = useNavigation();
  const draftRoute = useDraftRoute(item);
  const resumeDraft = () => navigation.navigate(draftRoute, { itemId: item.id });

  return (
    <DeletableCard onPress={draftRoute ? resumeDraft : undefined} onDelete={onDelete}>
      <OutboxRowContent item={item} trailing={null} />
    </DeletableCard>
  );
}
