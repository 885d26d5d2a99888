import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip, ChipGroup} from '../controls/chip';
import {FormField} from '../forms/form_field';

const MAX_SUGGESTION_COUNT = 6;

/** A scene's `tags`, the `text` being typed, and matching `knownTags` to add. */
export function TagField({
  ref,
  tags,
  knownTags,
  text,
  error,
  onChangeText,
  onAdd,
  onRemove,
}) {
  const {t} = useTranslation();
  const query = text.trim().toLowerCase();
  const suggestions = knownTags
    .filter(tag => !tags.includes(tag) && tag.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View>
      <FormField
        ref={ref}
        label={t('sceneDetails.tags')}
        placeholder={t('sceneDetails.tagPlaceholder')}
        value={text}
        error={error}
        onChangeText={onChangeText}
        onSubmitEditing={() => onAdd(text)}
        submitBehavior="submit"
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <ChipGroup>
        {tags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            tone="accent"
            trailingIcon={X}
            accessibilityLabel={t('sceneDetails.removeTag', {tag})}
            onPress={() => onRemove(tag)}
          />
        ))}
        {suggestions.map(tag => (
          <Chip
            key={tag}
            label={tag}
            tone="muted"
            icon={Plus}
            accessibilityLabel={t('sceneDetails.addTag', {tag})}
            onPress={() => onAdd(tag)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
