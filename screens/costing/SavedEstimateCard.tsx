import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import DeleteButton from '../../components/DeleteButton';
import Typography from '../../components/Typography';
import { deleteEstimate } from '../../domain/costing/actions';
import { formatQuote } from '../../domain/costing/formatQuote';
import type { SavedEstimate } from '../../domain/costing/queries';
import { useAction } from '../../hooks/useAction';
import { useConfirm, useSettings } from '../../hooks/useServices';
import { useShareText } from '../../hooks/useShareText';
import SavedFigures from './SavedFigures';

interface SavedEstimateCardProps {
  saved: SavedEstimate;
}

export default function SavedEstimateCard({
  saved,
}: SavedEstimateCardProps): ReactElement {
  const { currencySymbol } = useSettings();
  const requestConfirmation = useConfirm();
  const shareText = useShareText();
  const runDelete = useAction(deleteEstimate);
  const { id, name } = saved.estimate;

  async function confirmDelete(): Promise<void> {
    if (
      await requestConfirmation({
        title: `Delete ${name}?`,
        message: 'The quoted figures go with it. Its recipes stay.',
        confirmLabel: 'Delete estimate',
      })
    ) {
      await runDelete(id);
    }
  }

  return (
    <View className="gap-3">
      <Typography variant="display" role="heading">
        {name}
      </Typography>
      <SavedFigures {...saved} />
      <ButtonRow>
        <ActionButton
          label="Share quote"
          icon={Share}
          variant="secondary"
          onPress={() => shareText(formatQuote(saved, currencySymbol))}
        />
        <DeleteButton onPress={confirmDelete} />
      </ButtonRow>
    </View>
  );
}
