import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import EmptyMessage from '../../components/EmptyMessage';
import ScrollContent from '../../components/ScrollContent';
import type { Navigation } from '../../navigation/types';

interface NoRecipesMessageProps {
  message: string;
}

export default function NoRecipesMessage({
  message,
}: NoRecipesMessageProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <ScrollContent>
      <EmptyMessage icon={BookOpen} title="No recipes yet" message={message}>
        <ActionButton
          label="New recipe"
          onPress={() => navigation.navigate('RecipeEdit')}
        />
        <ActionButton
          label="Paste a recipe"
          variant="secondary"
          onPress={() => navigation.navigate('PasteRecipe')}
        />
      </EmptyMessage>
    </ScrollContent>
  );
}
