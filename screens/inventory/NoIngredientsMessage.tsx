import { useNavigation } from '@react-navigation/native';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import EmptyMessage from '../../components/EmptyMessage';
import ScrollContent from '../../components/ScrollContent';
import type { Navigation } from '../../navigation/types';

export default function NoIngredientsMessage(): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <ScrollContent>
      <EmptyMessage
        icon={Wheat}
        title="No ingredients yet"
        message="Add your first ingredient to track its stock and price."
      >
        <ActionButton
          label="Add ingredient"
          onPress={() => navigation.navigate('IngredientEdit')}
        />
        <ActionButton
          label="Import"
          variant="secondary"
          onPress={() => navigation.navigate('ImportIngredients')}
        />
      </EmptyMessage>
    </ScrollContent>
  );
}
