import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { TextInput } from '../inputs/TextInput';

const MAX_SEARCH_LENGTH = 100;

interface CentreSearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function CentreSearchField({ value, onChange }: CentreSearchFieldProps) {
  const { t } = useTranslation('connect');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-[54px] flex-row items-center rounded-control border-[1.5px] bg-surface pl-4',
        isFocused ? 'border-primary' : 'border-borderStrong',
      )}
    >
      <Icon name="magnify" />
      <TextInput
        aria-label={t('search.label')}
        placeholder={t('search.label')}
        className="min-w-0 flex-1 px-3 py-3.5"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textMuted"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
